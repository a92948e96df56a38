/** The messages of SQLite (SQLITE_FULL), Android (ENOSPC) and iOS (Cocoa error 640, localized). */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640|空き(?:領域|容量)/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
