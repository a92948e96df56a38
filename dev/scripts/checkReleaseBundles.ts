// Exports the release entry for iOS and Android, and fails if a bundle holds a source from dev/.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findFiles } from './paths';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];

runExpo(['export', ...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps']);

for (const platform of PLATFORMS) {
  const sources = findFiles(`dist/_expo/static/js/${platform}`, '.map')
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .map((source) => path.posix.join('/', source));

  // Without this check, a change in the format of `sources` would hide every match below.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds sources from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}
