// Usage: npm run screenshots -- [filter] [--variant en-light]... [--width 320] [--height 568]
//   [--text-scale 2] [--skip-build]
// The filter is matched against "<scenes file name>/<scene name>".
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type AppOptions, type Preview, startPreview } from '../e2e/preview';
import { exportWebBuild } from '../e2e/webBuild';
import { captureScene, type Shot } from '../screenshots/captureScene';
import { renderContactSheet } from '../screenshots/renderContactSheet';
import type { Scene } from '../screenshots/scene';
import { findFiles, ROOT_DIRECTORY } from './paths';

const SHOTS_PER_SHEET = 4;
const VARIANTS: Record<string, AppOptions> = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'en-dark': { language: 'en', colorScheme: 'dark' },
  'ja-light': { language: 'ja', colorScheme: 'light' },
  'ja-dark': { language: 'ja', colorScheme: 'dark' },
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'text-scale': { type: 'string', default: '1' },
    'skip-build': { type: 'boolean' },
  },
});
const width = Number(values.width);
const height = Number(values.height);
const textScale = Number(values['text-scale']);
const outputDirectory = path.join(
  ROOT_DIRECTORY,
  'screenshots',
  `${width}x${height}${textScale === 1 ? '' : `-text-${textScale}`}`,
);

async function loadScenes(filter: string): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const filePath of findFiles('dev/screenshots', '.scenes.ts')) {
    const sceneModule: { scenes: Scene[] } = await import(filePath);
    const group = path.basename(filePath, '.scenes.ts');
    scenes.push(
      ...sceneModule.scenes.map((scene) => ({ ...scene, name: `${group}/${scene.name}` })),
    );
  }
  const matches = scenes.filter(({ name }) => name.toLowerCase().includes(filter.toLowerCase()));
  if (matches.length === 0) throw new Error(`No scene matches the filter "${filter}"`);
  return matches;
}

function savePng(name: string, png: Buffer): string {
  const filePath = path.join(outputDirectory, `${name}.png`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
  return filePath;
}

/** Saves `scene` in every variant, and returns the shots with each one's variants adjacent. */
async function captureVariants(preview: Preview, scene: Scene): Promise<Shot[]> {
  const shotsByVariant = await Promise.all(
    values.variant.map(async (variant) => {
      const options = { ...VARIANTS[variant], width, height, textScale, pixelRatio: 2 };
      const { shots, error } = await captureScene(preview, scene, options);
      if (error) {
        console.error(`${scene.name} failed in ${variant}:`, error);
        process.exitCode = 1;
      }
      return shots.map(({ name, png }, index) => ({ name: `${name}.${variant}`, png, index }));
    }),
  );
  const shots = shotsByVariant.flat().sort((a, b) => a.index - b.index);
  for (const { name, png } of shots) savePng(name, png);
  return shots;
}

async function saveContactSheet(preview: Preview, shots: Shot[]): Promise<void> {
  if (!shots[0]) return;
  const png = await renderContactSheet(preview.browser, shots, width);
  console.log(savePng(`sheets/${shots[0].name.replaceAll('/', '-')}`, png));
}

async function captureScreenshots(): Promise<void> {
  const unknownVariant = values.variant.find((variant) => !(variant in VARIANTS));
  if (unknownVariant) {
    throw new Error(
      `--variant ${unknownVariant} is not one of ${Object.keys(VARIANTS).join(', ')}`,
    );
  }
  const scenes = await loadScenes(positionals[0] ?? '');
  if (!values['skip-build']) exportWebBuild();

  const preview = await startPreview();
  const pendingShots: Shot[] = [];
  for (const scene of scenes) {
    pendingShots.push(...(await captureVariants(preview, scene)));
    while (pendingShots.length >= SHOTS_PER_SHEET) {
      await saveContactSheet(preview, pendingShots.splice(0, SHOTS_PER_SHEET));
    }
  }
  await saveContactSheet(preview, pendingShots);
  await preview.close();
}

void captureScreenshots();
