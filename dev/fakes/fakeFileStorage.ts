import { sumBy } from '@/domain/collections';
import type { FileStorage } from '@/services/adapters/fileStorage';

function toDirectoryPrefix(directoryUri: string): string {
  return directoryUri.replace(/\/?$/, '/');
}

/** Files in memory. */
export class FakeFileStorage implements FileStorage {
  readonly documentUri = 'file:///documents/';
  readonly cacheUri = 'file:///cache/';
  /** Runs before each write. A test throws from it to inject a fault. */
  onWrite: ((uri: string) => void) | null = null;
  protected readonly chunksByUri = new Map<string, Uint8Array[]>();

  /** Lists the files at any depth below `directoryUri`. */
  listUris(directoryUri = 'file:///'): string[] {
    const prefix = toDirectoryPrefix(directoryUri);
    return [...this.chunksByUri.keys()].filter(uri => uri.startsWith(prefix));
  }

  getDisplayUri(uri: string): string {
    return uri;
  }

  async getFileSize(uri: string): Promise<number | null> {
    return (await this.findBytes(uri))?.length ?? null;
  }

  async readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return (await this.requireBytes(uri)).slice();
  }

  async readChunk(
    uri: string,
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    return (await this.requireBytes(uri)).slice(offset, offset + length);
  }

  async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    await this.storeChunks(uri, [new Uint8Array(bytes)]);
  }

  async appendFile(uri: string, bytes: Uint8Array): Promise<void> {
    const chunks = this.chunksByUri.get(uri) ?? [];
    await this.storeChunks(uri, [...chunks, new Uint8Array(bytes)]);
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.writeFile(destinationUri, await this.requireBytes(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.copyFile(sourceUri, destinationUri);
    await this.deleteFile(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.chunksByUri.delete(uri);
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    return this.listUris(directoryUri)
      .map(uri => uri.slice(toDirectoryPrefix(directoryUri).length))
      .filter(name => !name.includes('/'));
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    await Promise.all(
      this.listUris(directoryUri).map(uri => this.deleteFile(uri))
    );
  }

  protected async storeChunks(
    uri: string,
    chunks: Uint8Array[]
  ): Promise<void> {
    this.onWrite?.(uri);
    this.chunksByUri.set(uri, chunks);
  }

  protected async findBytes(uri: string): Promise<Uint8Array | undefined> {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks || chunks.length === 1) return chunks?.[0];

    const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunksByUri.set(uri, [bytes]);
    return bytes;
  }

  private async requireBytes(uri: string): Promise<Uint8Array> {
    const bytes = await this.findBytes(uri);
    if (!bytes) throw new Error(`file "${uri}" does not exist`);
    return bytes;
  }
}
