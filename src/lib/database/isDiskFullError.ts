/** Matches the messages of SQLite (SQLITE_FULL), Android (ENOSPC) and iOS (Cocoa error 640). */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
