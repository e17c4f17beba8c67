import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { pictureForm } from './pictureForm';

/** Opens the system's photo picker, which needs no permission. Gives an upload body, or null if it was closed. */
export async function pickPicture(): Promise<FormData | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 0.9,
    // An iPhone would otherwise hand over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? pictureForm(assets[0]) : null;
}
