import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStorage } from '../adapters/fileStorage';

/** Appends a ZIP archive to the file at `uri`, holding one chunk in memory at a time. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly uri: string
  ) {}

  /** Stores `bytes` uncompressed. */
  async addBinaryFile(name: string, bytes: Uint8Array): Promise<void> {
    const file = new ZipPassThrough(name);
    this.zip.add(file);
    file.push(bytes, true);
    await this.flushChunks();
  }

  /** Compresses the text that `writeContent` passes to `appendText`. */
  async addTextFile(
    name: string,
    writeContent: (appendText: (text: string) => Promise<void>) => Promise<void>
  ): Promise<void> {
    const file = new ZipDeflate(name, { level: 1 });
    this.zip.add(file);
    await writeContent(text => {
      file.push(strToU8(text));
      return this.flushChunks();
    });
    file.push(new Uint8Array(), true);
    await this.flushChunks();
  }

  addJsonFile(name: string, value: unknown): Promise<void> {
    return this.addTextFile(name, appendText =>
      appendText(JSON.stringify(value))
    );
  }

  async finishArchive(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0))
      await this.fileStorage.appendFile(this.uri, chunk);
  }
}
