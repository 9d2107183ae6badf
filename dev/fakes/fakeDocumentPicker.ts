import type {
  DocumentPicker,
  PickedDocument,
} from '@/services/adapters/documentPicker';
import type { FileStorage } from '@/services/adapters/fileStorage';
import { randomUUID } from 'expo-crypto';

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks. Null acts as cancel. */
  selection: { name: string; bytes: Uint8Array } | null = null;

  constructor(private readonly fileStorage: FileStorage) {}

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.selection) return null;
    const { name, bytes } = this.selection;
    const uri = `${this.fileStorage.cacheUri}DocumentPicker/${randomUUID()}`;
    await this.fileStorage.writeFile(uri, bytes);
    return { uri, name };
  }
}
