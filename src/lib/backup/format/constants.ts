export const FORMAT_NAME = 'sengoku-history-notebook';
export const FORMAT_VERSION = 1;

export const JSON_ENTRY_NAME = 'notebook.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const MAX_JSON_BYTES = 100e6;
export const MAX_PHOTO_BYTES = 50e6;
export const MAX_PART_BYTES = 2e9;
/** A zip without the ZIP64 extension holds at most 65,535 entries. */
export const MAX_PART_FILE_COUNT = 60_000;
