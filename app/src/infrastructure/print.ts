import type { Html } from '@studio/core/html';
import { printAsync } from 'expo-print';

export async function printPage({ markup }: Html): Promise<void> {
  try {
    await printAsync({ html: markup });
  } catch (error) {
    // iOS rejects when its dialog is closed without printing.
    if (!(error instanceof Error && error.message.includes('did not complete'))) throw error;
  }
}
