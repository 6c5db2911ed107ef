import { checkBundles } from './bundles';
import { checkNativeProjects } from './nativeProjects';

checkBundles('dist/export');
checkNativeProjects();
