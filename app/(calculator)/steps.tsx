export { WorkedStepsScreen as default } from '../../src/components/calculator/WorkedStepsScreen';
