export { OutdoorAirScreen as default } from '../../src/components/tools/OutdoorAirScreen';
