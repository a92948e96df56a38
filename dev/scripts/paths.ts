import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** Lists the files of `directory` whose name ends with `suffix` and contains `filter`. */
export function findFiles(directory: string, suffix: string, filter = ''): string[] {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  const fileNames = readdirSync(absoluteDirectory).filter(
    (name) => name.endsWith(suffix) && name.toLowerCase().includes(filter.toLowerCase()),
  );
  if (fileNames.length === 0) {
    throw new Error(`No ${directory}/*${suffix} file matches the filter "${filter}"`);
  }
  return fileNames.sort().map((name) => path.join(absoluteDirectory, name));
}
