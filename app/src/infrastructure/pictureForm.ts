import type { ImagePickerAsset } from 'expo-image-picker';

/** A multipart body with the picture as its `file` part. React Native reads the file from its address. */
export function pictureForm({ uri, fileName, mimeType }: ImagePickerAsset): Promise<FormData> {
  const form = new FormData();
  form.append('file', {
    uri,
    name: fileName ?? 'picture',
    type: mimeType ?? 'image/jpeg',
  } as unknown as Blob);
  return Promise.resolve(form);
}
