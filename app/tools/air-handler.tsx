export { AirHandlerScreen as default } from '../../src/components/airHandler/AirHandlerScreen';
