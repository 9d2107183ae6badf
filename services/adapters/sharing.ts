import { shareAsync } from 'expo-sharing';

export interface Sharing {
  /**
   * Opens the share sheet and resolves when it closes, also if the user
   * cancels. On Android the receiving app may read the file after that.
   */
  shareZipFile(uri: string): Promise<void>;
}

export const expoSharing: Sharing = {
  shareZipFile: uri =>
    shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
};
