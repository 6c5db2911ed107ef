export { MixScreen as default } from '../../src/components/tools/MixScreen';
