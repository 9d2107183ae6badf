import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Returns null on cancel. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
