import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import type { FileStorage } from '../adapters/fileStorage';
import { AppError } from '../errors';

/*
 * Entries are located through the central directory. fflate's streaming `Unzip`
 * instead ends an entry at the next ZIP signature, which a gigabyte of JPEG data
 * is likely to contain by chance, and it verifies no checksum.
 */

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

/** Each record's signature, fixed length and field offsets, in bytes. */
const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  nameLength: 26,
  extraLength: 28,
};
const CENTRAL_HEADER = {
  length: 46,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  directorySize: 12,
  directoryOffset: 16,
};
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  lengthWithLocator: 76,
  directorySize: 40,
  directoryOffset: 48,
};
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;
const INFLATE_CHUNK_BYTES = 16_384;

/** Little-endian fields. A read past the end throws a `RangeError`. */
function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  const readUint32 = (offset: number) => view.getUint32(offset, true);
  const readUint64 = (offset: number) =>
    readUint32(offset) + readUint32(offset + 4) * 2 ** 32;
  return { readUint16, readUint32, readUint64 };
}

/** Runs `parse` on archive content, where any failure means that the archive is damaged. */
export function parseArchiveContent<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch {
    throw new AppError('backup_damaged');
  }
}

function locateDirectory(tail: Uint8Array): { offset: number; size: number } {
  const { readUint32, readUint64 } = createFieldReader(tail);
  let start = tail.length - END_RECORD.length;
  while (readUint32(start) !== END_RECORD.signature) start -= 1;

  const zip64Start = start - ZIP64_END_RECORD.lengthWithLocator;
  if (zip64Start >= 0 && readUint32(zip64Start) === ZIP64_END_RECORD.signature)
    return {
      offset: readUint64(zip64Start + ZIP64_END_RECORD.directoryOffset),
      size: readUint64(zip64Start + ZIP64_END_RECORD.directorySize),
    };
  return {
    offset: readUint32(start + END_RECORD.directoryOffset),
    size: readUint32(start + END_RECORD.directorySize),
  };
}

function parseCentralHeader(bytes: Uint8Array): {
  entry: ZipEntry;
  length: number;
} {
  const { readUint16, readUint32, readUint64 } = createFieldReader(bytes);
  const extraStart =
    CENTRAL_HEADER.length + readUint16(CENTRAL_HEADER.nameLength);
  let zip64ValueCount = 0;

  // The ZIP64 extra field holds a value for each placeholder, in the order of the calls below.
  function readLargeField(offset: number): number {
    if (readUint32(offset) !== ZIP64_PLACEHOLDER) return readUint32(offset);
    let start = extraStart;
    while (readUint16(start) !== ZIP64_EXTRA_ID)
      start += 4 + readUint16(start + 2);
    return readUint64(start + 4 + 8 * zip64ValueCount++);
  }

  const entry = {
    // Some Windows tools write backslashes.
    name: strFromU8(
      bytes.subarray(CENTRAL_HEADER.length, extraStart)
    ).replaceAll('\\', '/'),
    isCompressed: readUint16(CENTRAL_HEADER.method) !== 0,
    crc32: readUint32(CENTRAL_HEADER.crc32),
    size: readLargeField(CENTRAL_HEADER.size),
    compressedSize: readLargeField(CENTRAL_HEADER.compressedSize),
    headerOffset: readLargeField(CENTRAL_HEADER.headerOffset),
  };
  const length =
    extraStart +
    readUint16(CENTRAL_HEADER.extraLength) +
    readUint16(CENTRAL_HEADER.commentLength);
  return { entry, length };
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const { entry, length } = parseCentralHeader(directory.subarray(offset));
    entries.push(entry);
    offset += length;
  }
  return entries;
}

/** Throws a `RangeError` as soon as the output exceeds `size`. */
function inflateBytes(input: Uint8Array, size: number): Uint8Array {
  const output = new Uint8Array(size);
  let outputOffset = 0;
  const inflater = new Inflate(chunk => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let start = 0; start < input.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(input.subarray(start, end), end >= input.length);
  }
  return output;
}

/** fflate exposes its CRC-32 only through a ZIP input stream. */
function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

export class ZipReader {
  constructor(
    private readonly fileStorage: FileStorage,
    private readonly uri: string
  ) {}

  async listEntries(): Promise<ZipEntry[]> {
    const head = await this.readChunk(0, 4);
    if (
      head.length < 4 ||
      createFieldReader(head).readUint32(0) !== LOCAL_HEADER.signature
    )
      throw new AppError('backup_unrecognized');

    const fileSize = (await this.fileStorage.getFileSize(this.uri)) ?? 0;
    const tailSize = Math.min(
      fileSize,
      ZIP64_END_RECORD.lengthWithLocator + END_RECORD.length + MAX_COMMENT_BYTES
    );
    const tail = await this.readChunk(fileSize - tailSize, tailSize);
    const { offset, size } = parseArchiveContent(() => locateDirectory(tail));
    if (offset + size > fileSize) throw new AppError('backup_damaged');
    if (size > MAX_DIRECTORY_BYTES) throw new AppError('backup_too_large');

    const directory = await this.readChunk(offset, size);
    return parseArchiveContent(() => parseDirectory(directory));
  }

  /** Holds the whole entry in memory, so the caller checks its size first. */
  async readEntry(entry: ZipEntry): Promise<Uint8Array> {
    const { readUint16 } = createFieldReader(
      await this.readChunk(entry.headerOffset, LOCAL_HEADER.length)
    );
    const headerLength = parseArchiveContent(
      () =>
        LOCAL_HEADER.length +
        readUint16(LOCAL_HEADER.nameLength) +
        readUint16(LOCAL_HEADER.extraLength)
    );
    const storedBytes = await this.readChunk(
      entry.headerOffset + headerLength,
      entry.compressedSize
    );
    const bytes = entry.isCompressed
      ? parseArchiveContent(() => inflateBytes(storedBytes, entry.size))
      : storedBytes;
    if (calculateCrc32(bytes) !== entry.crc32)
      throw new AppError('backup_damaged');
    return bytes;
  }

  private readChunk(offset: number, length: number): Promise<Uint8Array> {
    return this.fileStorage.readChunk(this.uri, offset, length);
  }
}
