import { createRandom } from '../createRandom';
import { drawKeep } from './drawKeep';

type Context = OffscreenCanvasRenderingContext2D;

const WIDTH = 800;
const HEIGHT = 600;
const PIXELS_PER_UNIT = 1.5;
const RIDGE_COUNT = 5;

// prettier-ignore
const PALETTES = {
  autumn: { sky: '#7FAFD4', haze: '#F3E9D6', sun: '#FFF8E4', hill: '#3E5548', wall: '#FBF7EE', leaves: ['#A8321C', '#C9532A', '#E08A35', '#6F7B3A'] },
  sunset: { sky: '#5C5F94', haze: '#F8BE83', sun: '#FFF0CC', hill: '#35263F', wall: '#F6D3B0', leaves: ['#2B2036', '#45293D', '#63343F', '#382640'] },
  dawn: { sky: '#A9BFD3', haze: '#FBEBDD', sun: '#FFFFFF', hill: '#2F4A5A', wall: '#F7F2EA', leaves: ['#24404A', '#30535A', '#416A66', '#2A4850'] },
  spring: { sky: '#86BBE6', haze: '#F2F4F4', sun: '#FFFFFF', hill: '#4E7A62', wall: '#FFFFFF', leaves: ['#E9A3B8', '#F4C2D0', '#FCE3EA', '#DD8CA6'] },
  summer: { sky: '#4F9BD6', haze: '#E2F1F1', sun: '#FFFFFF', hill: '#27563F', wall: '#FFFFFF', leaves: ['#25553A', '#3B7444', '#62984E', '#8DB65C'] },
  night: { sky: '#121B3A', haze: '#53679A', sun: '#FFF6D8', hill: '#0E1630', wall: '#E8E2CF', leaves: ['#0B1226', '#14203C', '#1D2C4D', '#101A33'] },
};

type Palette = (typeof PALETTES)[keyof typeof PALETTES];

export interface Scene {
  palette: keyof typeof PALETTES;
  /** The size of the keep, from 0 for none to about 1.3 for a close view. */
  keepScale: number;
  seed: number;
}

function fillGradient(
  context: Context,
  path: Path2D,
  top: number,
  bottom: number,
  colors: [string, string],
): void {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, colors[0]);
  gradient.addColorStop(1, colors[1]);
  context.fillStyle = gradient;
  context.fill(path);
}

function fillCircle(context: Context, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawSky(context: Context, { sky, haze, sun }: Palette, random: () => number): void {
  fillGradient(context, new Path2D(`M0 0H${WIDTH}V${HEIGHT}H0Z`), 0, 340, [sky, haze]);
  const [x, y] = [random() < 0.5 ? 170 : 630, 120 + random() * 60];
  const glow = context.createRadialGradient(x, y, 20, x, y, 220);
  glow.addColorStop(0, `${sun}90`);
  glow.addColorStop(1, `${sun}00`);
  context.fillStyle = glow;
  fillCircle(context, x, y, 220);
  context.fillStyle = sun;
  fillCircle(context, x, y, 28);
}

/** Each ridge is a sum of sine waves, and fades into the mist of the valley below it. */
function drawRidges(context: Context, { hill, haze }: Palette, random: () => number): void {
  for (let index = 0; index < RIDGE_COUNT; index++) {
    const baseY = 255 + index * 58;
    const waves = [1, 2.3, 5.1, 11, 27].map((frequency) => ({ frequency, phase: random() * 7 }));
    const ridge = new Path2D(`M${WIDTH} ${HEIGHT}H0`);
    for (let x = 0; x <= WIDTH; x += 4) {
      const offsets = waves.map(
        ({ frequency, phase }) => Math.sin((x / 130) * frequency + phase) / frequency ** 1.15,
      );
      ridge.lineTo(x, baseY + 36 * offsets.reduce((sum, offset) => sum + offset));
    }
    const mixHill = (percent: number): string => `color-mix(in srgb, ${hill} ${percent}%, ${haze})`;
    fillGradient(context, ridge, baseY - 40, baseY + 90, [
      mixHill(28 + index * 18),
      mixHill(6 + index * 17),
    ]);
  }
}

/** A crown of three layers of leaves, each higher and lighter than the one before. */
function drawTree(
  context: Context,
  {
    x,
    y,
    radius,
    color,
    shade,
  }: { x: number; y: number; radius: number; color: string; shade: string },
  random: () => number,
): void {
  for (let layer = 0; layer < 3; layer++) {
    context.fillStyle = `color-mix(in srgb, ${color} ${60 + layer * 20}%, ${shade})`;
    for (let leafIndex = 0; leafIndex < 12; leafIndex++) {
      const leafX = x + (random() * 2 - 1) * (radius - layer * 4);
      fillCircle(context, leafX, y + 8 - layer * 8 + random() * 9, 2.5 + random() * 4);
    }
  }
}

function drawFoliage(
  context: Context,
  { leaves, hill }: Palette,
  random: () => number,
  getTop: (x: number) => number,
): void {
  const ground = new Path2D(`M${WIDTH} ${HEIGHT}H0`);
  for (let x = 0; x <= WIDTH; x += 8) ground.lineTo(x, getTop(x) + 8);
  context.fillStyle = hill;
  context.fill(ground);
  for (let depth = 0; depth < 220; depth += 20) {
    for (let x = -random() * 30; x < WIDTH + 30; x += 22 + random() * 26) {
      const y = getTop(x) + depth + random() * 16;
      const color = leaves[Math.floor(random() * leaves.length)] ?? hill;
      if (y < HEIGHT + 20)
        drawTree(context, { x, y, radius: 20 + depth / 12, color, shade: hill }, random);
    }
  }
}

/** Draws a landscape on a canvas, which only a browser has, and returns a blob: URI of its JPEG. */
export async function drawScene({ palette: paletteName, keepScale, seed }: Scene): Promise<string> {
  const canvas = new OffscreenCanvas(WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  const palette = PALETTES[paletteName];
  const random = createRandom(seed);

  drawSky(context, palette, random);
  drawRidges(context, palette, random);
  const summitX = 330 + random() * 140;
  const summitY = keepScale > 0 ? 340 + keepScale * 125 : 545;
  if (keepScale > 0) {
    context.save();
    context.translate(summitX, summitY - 12);
    context.scale(keepScale, keepScale);
    drawKeep(context, { wall: palette.wall, roof: '#2C3440', stone: '#6E6A66' });
    context.restore();
  }
  drawFoliage(
    context,
    palette,
    random,
    (x) => summitY + (570 - summitY) * (1 - Math.exp(-(((x - summitX) / 280) ** 2))),
  );
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

/** Returns a different scene for each `index`. */
export function getNumberedScene(index: number): Scene {
  const palettes = Object.keys(PALETTES) as Scene['palette'][];
  return {
    palette: palettes[index % palettes.length] ?? 'autumn',
    keepScale: [1.1, 0.6, 0, 0.85][index % 4] ?? 0,
    seed: 100 + index,
  };
}
