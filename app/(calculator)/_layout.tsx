export { TabStack as default } from '../../src/components/shell/TabStack';

export const unstable_settings = { anchor: 'index' };
