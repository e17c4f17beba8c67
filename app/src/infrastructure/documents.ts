import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedDocument = { name: string; size: number; part: Blob };

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  const { uri, name, size = 0, mimeType = 'application/octet-stream' } = picked;
  // React Native's FormData reads a file from an object with its uri.
  return { name, size, part: { uri, name, type: mimeType } as unknown as Blob };
}

export async function saveCsv(name: string, content: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
