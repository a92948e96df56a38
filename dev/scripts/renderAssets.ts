// Renders the icons and splash images in assets/. Usage: npm run assets
import path from 'node:path';
import { launchChromium } from '../e2e/launchChromium';
import { DRAWING_RADIUS, drawKeep, type KeepColors } from './drawKeep';
import { ROOT_DIRECTORY } from './paths';

const IMAGE_SIZE = 1024;

/** Android masks an adaptive icon down to a circle of 66 dp in 108 dp. */
const ADAPTIVE_ICON_SCALE = 66 / 108;

const LIGHT: KeepColors = {
  sun: '#C23B20',
  roof: '#211D19',
  wall: '#FFFCF6',
  stone: '#211D19',
  joint: '#F6F1E7',
  outline: '#F6F1E7',
};
const DARK: KeepColors = {
  sun: '#D2492B',
  roof: '#EFE8DA',
  wall: '#15130F',
  stone: '#EFE8DA',
  joint: '#15130F',
  outline: '#15130F',
};
const MASK: KeepColors = {
  sun: 'none',
  roof: 'white',
  wall: 'black',
  stone: 'white',
  joint: 'black',
  outline: 'black',
};

/** A themed icon uses only the alpha channel, so walls and joints are cut out and the sun is omitted. */
const MONOCHROME_DRAWING = `
  <mask id="keep">${drawKeep(MASK)}</mask>
  <circle r="${DRAWING_RADIUS}" mask="url(#keep)"/>`;

const ASSETS: { name: string; drawing: string; scale: number; background?: string }[] = [
  { name: 'icon', drawing: drawKeep(LIGHT), scale: 1, background: LIGHT.outline },
  { name: 'icon-dark', drawing: drawKeep(DARK), scale: 1, background: DARK.outline },
  { name: 'adaptive-icon', drawing: drawKeep(LIGHT), scale: ADAPTIVE_ICON_SCALE },
  { name: 'adaptive-icon-monochrome', drawing: MONOCHROME_DRAWING, scale: ADAPTIVE_ICON_SCALE },
  { name: 'splash', drawing: drawKeep(LIGHT), scale: 0.94 },
  { name: 'splash-dark', drawing: drawKeep(DARK), scale: 0.94 },
];

async function renderAssets(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, drawing, scale, background = 'none' } of ASSETS) {
    const radius = DRAWING_RADIUS / scale;
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg display="block" viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">${drawing}</svg>
      </body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAssets();
