import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '../../core/errors';
import { pickedFileOf } from './pickedFile.native';
import type { PickedFile, Picker } from './types';

async function pickDocument(type: string): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
  return assets ? pickedFileOf(assets[0].uri, assets[0].name, Platform.OS === 'ios') : null;
}

async function pickFromPhotos(): Promise<PickedFile | null> {
  // "current" spares a conversion. `includeExtra` would ask for the photo library.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
  if (errorCode) throw new AppError('STORAGE_FAILED', { cause: errorMessage });
  const [asset] = assets ?? [];
  return asset?.uri ? pickedFileOf(asset.uri, asset.fileName ?? '', true) : null;
}

export const picker: Picker = {
  // Any file: voice notes often come with no extension, or the wrong one.
  pickAudio: () => pickDocument('*/*'),
  // On Android the image picker copies a clip twice before it answers, and names only one copy.
  pickVideo: () => (Platform.OS === 'ios' ? pickFromPhotos() : pickDocument('video/*')),
};
