import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '@src/services/device';

export function createDeviceLocale(): DeviceLocale {
  return { getLanguageCode: () => getLocales()[0].languageCode };
}
