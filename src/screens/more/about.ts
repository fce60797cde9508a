import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { currentLocale } from '../../i18n';

export const APP_VERSION = Constants.expoConfig?.version ?? '';
export const FEEDBACK_ADDRESS =
  (Constants.expoConfig?.extra?.feedbackAddress as string | undefined) || null;

function system(): string {
  if (Platform.OS === 'android')
    return `Android ${Platform.constants.Release}, ${Platform.constants.Model}`;
  return Platform.OS === 'web' ? navigator.userAgent : `iOS ${Platform.Version}`;
}

/** Nothing that names the user or tells one device from another of its kind. */
export function deviceInfo(): string {
  return [`Voice Reversal Recorder ${APP_VERSION}`, system(), currentLocale()].join('\n');
}
