import 'react-native-get-random-values';
import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { registerApp } from '../src/components/shell/registerApp';
import { createDeviceServices } from '../src/lib/device/deviceServices';
import { createFakeEntitlement } from './fakes/entitlement';
import { createPreviewServices } from './fakes/previewServices';

const deviceServices = {
  ...createDeviceServices(),
  entitlement: createFakeEntitlement('unlocked'),
};

registerApp(Platform.OS === 'web' ? createPreviewServices(deviceServices) : deviceServices);
