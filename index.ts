import 'react-native-get-random-values';
import { registerApp } from './src/components/shell/registerApp';
import { createDeviceServices } from './src/lib/device/deviceServices';

registerApp(createDeviceServices());
