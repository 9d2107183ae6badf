import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * Files by URI, including the URIs that pickers return. A write creates missing
 * directories and replaces its destination. Deleting a missing path succeeds.
 */
export interface FileStorage {
  /** Ends with a slash. It changes when iOS updates the app, so never store it. */
  readonly documentUri: string;
  /** Ends with a slash. The system may empty this directory. */
  readonly cacheUri: string;
  /** Returns the URI from which an image view can load the file. */
  getDisplayUri(uri: string): string;
  /** Returns null for a missing file. */
  getFileSize(uri: string): Promise<number | null>;
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readChunk(uri: string, offset: number, length: number): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  appendFile(uri: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  /** Lists the files directly inside `directoryUri`; none if it is missing. */
  listFileNames(directoryUri: string): Promise<string[]>;
  deleteDirectory(directoryUri: string): Promise<void>;
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export class ExpoFileStorage implements FileStorage {
  readonly documentUri = Paths.document.uri;
  readonly cacheUri = Paths.cache.uri;

  getDisplayUri(uri: string): string {
    return uri;
  }

  async getFileSize(uri: string): Promise<number | null> {
    const file = new File(uri);
    return file.exists ? file.size : null;
  }

  async readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return new File(uri).bytes();
  }

  async readChunk(
    uri: string,
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    prepareDestination(uri).write(bytes);
  }

  async appendFile(uri: string, bytes: Uint8Array): Promise<void> {
    const file = prepareDestination(uri);
    if (!file.exists) file.create();
    // On iOS, `write` with `append` uses a call that cannot report a full disk as an error.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await new File(sourceUri).copy(prepareDestination(destinationUri), {
      overwrite: true,
    });
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await new File(sourceUri).move(prepareDestination(destinationUri), {
      overwrite: true,
    });
  }

  async deleteFile(uri: string): Promise<void> {
    const file = new File(uri);
    if (file.exists) file.delete();
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter(item => item instanceof File)
      .map(file => file.name);
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    const directory = new Directory(directoryUri);
    if (directory.exists) directory.delete();
  }
}
