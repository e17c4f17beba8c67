import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './documents';

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, part: file };
}

export function saveCsv(name: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
