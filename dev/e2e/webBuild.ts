import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { runExpo } from '../scripts/runExpo';

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist/web');

/** Exports the dev entry for the browser into WEB_BUILD_DIRECTORY. */
export function exportWebBuild(): void {
  console.log('Exporting the dev entry for the browser...');
  // Expo empties its output directory first, which would break a run that is serving it.
  const stagingDirectory = `${WEB_BUILD_DIRECTORY}-${process.pid}`;
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', stagingDirectory, 'dev']);
  rmSync(WEB_BUILD_DIRECTORY, { recursive: true, force: true });
  renameSync(stagingDirectory, WEB_BUILD_DIRECTORY);
}
