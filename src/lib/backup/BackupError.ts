export type BackupErrorCode =
  | 'notArchive'
  | 'truncatedArchive'
  | 'unsupportedArchive'
  | 'foreignArchive'
  | 'unsafePath'
  | 'damagedEntry'
  | 'jsonTooLarge'
  | 'photoTooLarge'
  | 'newerVersion'
  | 'unknownVersion'
  | 'badChecksum'
  | 'invalidContent'
  | 'missingPart'
  | 'mixedBackups'
  | 'missingEntry'
  | 'insufficientSpace'
  | 'damagedRestorePoint';

export interface BackupErrorDetails {
  /** The file, entry or JSON path that the error is about. */
  name?: string;
  byteCount?: number;
  partNumbers?: number[];
  partCount?: number;
}

/** A refusal whose cause can be explained to the user. The notebook is unchanged. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly details: BackupErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`Backup operation refused (${code}): ${JSON.stringify(details)}`, options);
  }
}
