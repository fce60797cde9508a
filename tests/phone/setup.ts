// Only the edges of the native libraries are replaced. The app's own .native.ts files run as they ship.
jest.mock('expo-file-system', () => require('./stand-ins/fileSystem'));
jest.mock('../../modules/media-codec', () => require('./stand-ins/mediaCodec'));
jest.mock('@siteed/audio-studio', () => require('./stand-ins/audioStudio'));
jest.mock('react-native-audio-api', () => require('./stand-ins/audioApi'));
jest.mock('expo-video', () => require('./stand-ins/video'));
jest.mock('expo-document-picker', () => require('./stand-ins/pickers'));
jest.mock('react-native-image-picker', () => require('./stand-ins/pickers'));
jest.mock('react-native-share', () => require('./stand-ins/share'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./stand-ins/Modal'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageTag: 'en-US' }] }));

// The app's work goes on between a test's steps, as it does on a phone.
const reportError = console.error;
console.error = (...args) =>
  /not wrapped in act|not configured to support act/.test(args[0]) || reportError(...args);

require('./stand-ins/fileSystem').fakeDisk.wipe();
