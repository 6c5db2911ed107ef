export { LoadScreen as default } from '../../src/components/tools/LoadScreen';
