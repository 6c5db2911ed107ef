export { ToolListScreen as default } from '../../src/components/tools/ToolListScreen';
