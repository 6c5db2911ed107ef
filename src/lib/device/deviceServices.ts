import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import type { Services } from '../services';
import { deviceFiles, pickFile } from './files';
import { paidListingEntitlement } from './paidListing';
import { printToFile, shareFile } from './sharing';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    entitlement: paidListingEntitlement,
    files: deviceFiles,
    deviceLocales: getLocales(),
    printToFile,
    shareFile,
    pickFile,
    copyText: setStringAsync,
    // A device without a vibration motor rejects; the tick is optional.
    playHapticTick: () => void selectionAsync().catch(() => undefined),
  };
}
