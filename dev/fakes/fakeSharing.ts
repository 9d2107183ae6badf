import type { Sharing } from '@/services/adapters/sharing';

/** Records the calls and shows nothing. */
export class FakeSharing implements Sharing {
  readonly sharedUris: string[] = [];

  async shareZipFile(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }
}
