export { CoilScreen as default } from '../../src/components/tools/CoilScreen';
