export { ChartScreen as default } from '../src/components/chart/ChartScreen';
