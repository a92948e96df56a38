import { z } from 'zod';

import { nameSchema, type Identity } from './fieldSchemas';

export interface Tag extends Identity {
  name: string;
}

/** Tags are displayed with a leading "#", so users type one. It is not part of the name. */
export const tagNameSchema = z
  .string()
  .overwrite((name) => name.replace(/^[\s#＃]+/, '').replace(/\s+/g, ' '))
  .pipe(nameSchema);

/** Tags are unique by this key. SQLite's NOCASE would fold ASCII only. */
export function getTagKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}
