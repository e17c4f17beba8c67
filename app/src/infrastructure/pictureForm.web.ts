import type { ImagePickerAsset } from 'expo-image-picker';

/** A browser uploads only blobs. */
export async function pictureForm({ uri, file, fileName }: ImagePickerAsset): Promise<FormData> {
  const form = new FormData();
  form.append('file', file ?? (await (await fetch(uri)).blob()), fileName ?? 'picture');
  return form;
}
