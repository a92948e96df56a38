// jszip can only load an archive that is wholly in memory, so the central directory is read here.
// The field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import type { FileStore } from '@/lib/services/FileStore';

import { BackupError } from '../BackupError';

export const LOCAL_HEADER_LENGTH = 30;
export const END_RECORD_LENGTH = 22;
export const END_RECORD_SIGNATURE = 0x06054b50;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_RECORD_LENGTH = 46;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 32e6;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

export interface ZipFile {
  files: FileStore;
  path: string;
  /** The name that the user knows the file by. */
  name: string;
}

export interface ZipEntry {
  zipFile: ZipFile;
  /** With `/` as separator, also where a Windows tool wrote `\`. */
  name: string;
  byteCount: number;
  compressedByteCount: number;
  localHeaderOffset: number;
  isCompressed: boolean;
  isSupported: boolean;
  directoryRecord: Uint8Array;
}

export function viewBytes(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function findEndRecord({ files, path, name }: ZipFile, size: number): Promise<DataView> {
  const tailLength = Math.min(size, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await files.readRange(path, size - tailLength, tailLength);
  const view = viewBytes(tail);
  for (let offset = tail.length - END_RECORD_LENGTH; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return viewBytes(tail.subarray(offset));
    }
  }
  const head = viewBytes(await files.readRange(path, 0, 4));
  const isCutShort = head.byteLength < 4 || head.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new BackupError(isCutShort ? 'truncatedArchive' : 'notArchive', { name });
}

function parseDirectoryRecord(zipFile: ZipFile, bytes: Uint8Array): ZipEntry {
  const view = viewBytes(bytes);
  if (
    bytes.length < DIRECTORY_RECORD_LENGTH ||
    view.getUint32(0, true) !== DIRECTORY_RECORD_SIGNATURE
  ) {
    throw new BackupError('truncatedArchive', { name: zipFile.name });
  }
  const nameEnd = DIRECTORY_RECORD_LENGTH + view.getUint16(28, true);
  const recordEnd = nameEnd + view.getUint16(30, true) + view.getUint16(32, true);
  const name = new TextDecoder().decode(bytes.slice(DIRECTORY_RECORD_LENGTH, nameEnd));
  const method = view.getUint16(10, true);
  const compressedByteCount = view.getUint32(20, true);
  const byteCount = view.getUint32(24, true);
  const localHeaderOffset = view.getUint32(42, true);
  return {
    zipFile,
    name: name.replaceAll('\\', '/'),
    byteCount,
    compressedByteCount,
    localHeaderOffset,
    isCompressed: method !== STORE_METHOD,
    isSupported:
      (view.getUint16(8, true) & ENCRYPTED_FLAG) === 0 &&
      [STORE_METHOD, DEFLATE_METHOD].includes(method) &&
      ![compressedByteCount, byteCount, localHeaderOffset].includes(ZIP64_MARKER),
    directoryRecord: bytes.subarray(0, recordEnd),
  };
}

export async function readZipDirectory(zipFile: ZipFile): Promise<ZipEntry[]> {
  const { files, path, name } = zipFile;
  const size = (await files.getFileSize(path)) ?? 0;
  const endRecord = await findEndRecord(zipFile, size);
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryOffset === ZIP64_MARKER || directoryLength > MAX_DIRECTORY_LENGTH) {
    throw new BackupError('unsupportedArchive', { name });
  }
  if (directoryOffset + directoryLength > size) throw new BackupError('truncatedArchive', { name });

  const entries: ZipEntry[] = [];
  let remainingBytes = await files.readRange(path, directoryOffset, directoryLength);
  while (remainingBytes.length > 0) {
    const entry = parseDirectoryRecord(zipFile, remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(entry.directoryRecord.length);
  }
  return entries;
}
