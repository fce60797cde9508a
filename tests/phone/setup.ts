// Only the edges of the native libraries are replaced. The app's own .native.ts files run as they ship.
jest.mock('expo-file-system', () => require('./stand-ins/fileSystem'));
jest.mock('../../modules/media-codec', () => require('./stand-ins/mediaCodec'));
jest.mock('@siteed/audio-studio', () => require('./stand-ins/audioStudio'));
jest.mock('react-native-audio-api', () => require('./stand-ins/audioApi'));
jest.mock('expo-video', () => require('./stand-ins/video'));
jest.mock('expo-document-picker', () => require('./stand-ins/documentPicker'));
jest.mock('react-native-image-picker', () => require('./stand-ins/imagePicker'));
jest.mock('react-native-share', () => require('./stand-ins/share'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
