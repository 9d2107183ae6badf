import { createStore, del, entries, set } from 'idb-keyval';
import { FakeFileStorage } from '../fakes/fakeFileStorage';

/** Keeps the document directory in IndexedDB, and reads the URLs that the browser's pickers return. */
export class BrowserFileStorage extends FakeFileStorage {
  private readonly store = createStore('canoplan-files', 'files');
  private readonly objectUrls = new Map<string, string>();

  async loadFiles(): Promise<this> {
    for (const [uri, chunks] of await entries<string, Uint8Array[]>(this.store))
      this.chunksByUri.set(uri, chunks);
    return this;
  }

  override getDisplayUri(uri: string): string {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) return uri;
    const objectUrl =
      this.objectUrls.get(uri) ??
      URL.createObjectURL(new Blob(chunks.map(chunk => chunk.slice())));
    this.objectUrls.set(uri, objectUrl);
    return objectUrl;
  }

  override async deleteFile(uri: string): Promise<void> {
    await super.deleteFile(uri);
    this.revokeObjectUrl(uri);
    await del(uri, this.store);
  }

  protected override async storeChunks(
    uri: string,
    chunks: Uint8Array[]
  ): Promise<void> {
    await super.storeChunks(uri, chunks);
    this.revokeObjectUrl(uri);
    if (uri.startsWith(this.documentUri)) await set(uri, chunks, this.store);
  }

  protected override async findBytes(
    uri: string
  ): Promise<Uint8Array | undefined> {
    if (!/^(blob|data):/.test(uri)) return super.findBytes(uri);
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }

  private revokeObjectUrl(uri: string): void {
    URL.revokeObjectURL(this.objectUrls.get(uri) ?? uri);
    this.objectUrls.delete(uri);
  }
}
