import JSZip from 'jszip';

import { BackupError } from '../BackupError';
import { concatBytes, consumeStream } from './consumeStream';
import {
  END_RECORD_LENGTH,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_LENGTH,
  viewBytes,
  type ZipEntry,
} from './readZipDirectory';

interface ChunkByType {
  uint8array: Uint8Array;
  string: string;
}

/** `internalStream` is in jszip's documentation, but missing from its type declarations. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream<Type extends keyof ChunkByType>(
    type: Type,
  ): JSZip.JSZipStreamHelper<ChunkByType[Type]>;
}

/** Returns the entry's local header and data. */
async function readEntryBody(entry: ZipEntry): Promise<Uint8Array> {
  const { files, path } = entry.zipFile;
  const header = await files.readRange(path, entry.localHeaderOffset, LOCAL_HEADER_LENGTH);
  if (header.length < LOCAL_HEADER_LENGTH) {
    throw new BackupError('damagedEntry', { name: entry.name });
  }
  const headerView = viewBytes(header);
  const headerLength =
    LOCAL_HEADER_LENGTH + headerView.getUint16(26, true) + headerView.getUint16(28, true);
  const bodyLength = headerLength + entry.compressedByteCount;
  return files.readRange(path, entry.localHeaderOffset, bodyLength);
}

/** Wraps one entry as an archive of its own, which is small enough for jszip to load. */
function createSingleEntryArchive(entry: ZipEntry, body: Uint8Array): Uint8Array {
  const directoryRecord = entry.directoryRecord.slice();
  viewBytes(directoryRecord).setUint32(42, 0, true); // Offset of the local header.

  const endRecord = new Uint8Array(END_RECORD_LENGTH);
  const endView = viewBytes(endRecord);
  endView.setUint32(0, END_RECORD_SIGNATURE, true);
  endView.setUint16(8, 1, true); // Entries on this disk.
  endView.setUint16(10, 1, true); // Entries in total.
  endView.setUint32(12, directoryRecord.length, true);
  endView.setUint32(16, body.length, true); // Offset of the directory.
  return concatBytes([body, directoryRecord, endRecord]);
}

async function openEntry(entry: ZipEntry, body: Uint8Array): Promise<StreamableZipObject> {
  // loadAsync loops over every byte, at 7 MB/s without a JIT compiler. A stored entry skips it.
  const zip = entry.isCompressed
    ? await JSZip.loadAsync(createSingleEntryArchive(entry, body))
    : new JSZip().file('entry', body.subarray(body.length - entry.compressedByteCount));
  return Object.values(zip.files)[0] as StreamableZipObject;
}

async function readChunks<Type extends keyof ChunkByType>(
  entry: ZipEntry,
  type: Type,
  onRead?: (length: number) => Promise<void>,
): Promise<ChunkByType[Type][]> {
  if (!entry.isSupported) throw new BackupError('unsupportedArchive', { name: entry.zipFile.name });
  const body = await readEntryBody(entry);
  const chunks: ChunkByType[Type][] = [];
  let length = 0;
  try {
    const zipObject = await openEntry(entry, body);
    await consumeStream(zipObject.internalStream(type), {
      async onBatch(batch) {
        chunks.push(...batch);
        length = batch.reduce((total, chunk) => total + chunk.length, length);
        if (length > entry.byteCount) {
          throw new RangeError(`Entry inflates past its declared size of ${entry.byteCount} bytes`);
        }
        await onRead?.(length);
      },
    });
  } catch (cause) {
    throw new BackupError('damagedEntry', { name: entry.name }, { cause });
  }
  return chunks;
}

/** Checks no CRC; the caller compares a SHA-256. Reads at most `entry.byteCount` bytes. */
export async function readEntryBytes(entry: ZipEntry): Promise<Uint8Array> {
  return concatBytes(await readChunks(entry, 'uint8array'));
}

/** Decodes UTF-8. `onRead` receives the number of characters so far. */
export async function readEntryText(
  entry: ZipEntry,
  onRead: (length: number) => Promise<void>,
): Promise<string> {
  return (await readChunks(entry, 'string', onRead)).join('').replace(/^\uFEFF/, '');
}
