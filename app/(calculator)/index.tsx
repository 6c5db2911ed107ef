export { CalculatorScreen as default } from '../../src/components/calculator/CalculatorScreen';
