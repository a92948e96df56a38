export interface KeepColors {
  sun: string;
  roof: string;
  wall: string;
  stone: string;
  joint: string;
  /** Separates the keep from the sun. */
  outline: string;
}

interface Storey {
  /** Half of the wall's width. */
  wallX: number;
  /** Half of the roof's width at its tips. */
  eaveX: number;
  /** Half of the roof's width at its top. */
  ridgeX: number;
  ridgeY: number;
  eaveY: number;
  floorY: number;
  windowXs: number[];
}

/** The drawing is symmetric around x = 0, and fits a circle of this radius around the origin. */
export const DRAWING_RADIUS = 480;

const STOREYS: Storey[] = [
  {
    wallX: 196,
    eaveX: 300,
    ridgeX: 146,
    ridgeY: 42,
    eaveY: 124,
    floorY: 196,
    windowXs: [-138, -98, -20, 20, 98, 138],
  },
  {
    wallX: 140,
    eaveX: 236,
    ridgeX: 94,
    ridgeY: -100,
    eaveY: -22,
    floorY: 44,
    windowXs: [-84, -44, 44, 84],
  },
  {
    wallX: 88,
    eaveX: 178,
    ridgeX: 76,
    ridgeY: -262,
    eaveY: -168,
    floorY: -98,
    windowXs: [-40, 0, 40],
  },
];

const STONE_BASE = 'M-208 196H208Q224 290 290 356H-290Q-224 290-208 196Z';
const STONE_JOINTS =
  'M-236 250H236M-264 304H264M-108 206l-7 44M0 206v44M108 206l7 44' +
  'M-170 250l-15 54M-58 250l-4 54M58 250l4 54M170 250l15 54M-126 304l-14 59M0 304v59M126 304l14 59';
const RIDGE_ORNAMENT = 'M58-266C72-274 72-286 58-302L71-299L75-314C86-298 86-280 76-262Z';
const GABLES = 'M0 56Q26 90 76 106H-76Q-26 90 0 56ZM0-84Q18-54 54-40H-54Q-18-54 0-84Z';

function drawWall({ wallX, eaveY, floorY }: Storey): string {
  return `M${-wallX} ${eaveY - 8}H${wallX}V${floorY}H${-wallX}Z`;
}

function drawRoof({ wallX, eaveX, ridgeX, ridgeY, eaveY }: Storey): string {
  const tipY = eaveY - 38;
  return `M${-ridgeX} ${ridgeY}H${ridgeX}Q${ridgeX + 36} ${tipY + 8} ${eaveX} ${tipY}
    Q${eaveX - 20} ${eaveY} ${wallX} ${eaveY}H${-wallX}Q${20 - eaveX} ${eaveY} ${-eaveX} ${tipY}
    Q${-ridgeX - 36} ${tipY + 8} ${-ridgeX} ${ridgeY}Z`;
}

function drawWindows({ windowXs, eaveY, floorY }: Storey): string {
  return windowXs.map((x) => `M${x - 9} ${(eaveY + floorY) / 2 - 15}h18v30h-18Z`).join('');
}

/** Returns the SVG elements of a three-storey keep before the sun. */
export function drawKeep(colors: KeepColors): string {
  const walls = STOREYS.map(drawWall).join('');
  const roofs = STOREYS.map(drawRoof).join('');
  const ornaments = `<path d="${RIDGE_ORNAMENT}"/><path d="${RIDGE_ORNAMENT}" transform="scale(-1 1)"/>`;
  return `<g transform="translate(0 16)">
    <circle cy="-96" r="312" fill="${colors.sun}"/>
    <g stroke-linejoin="round">
      <g fill="${colors.outline}" stroke="${colors.outline}" stroke-width="30">
        <path d="${walls}"/><path d="${roofs}"/><path d="${STONE_BASE}"/>${ornaments}
      </g>
      <g fill="${colors.roof}" stroke="${colors.roof}" stroke-width="12">
        <path d="${walls}" fill="${colors.wall}"/>
        <path d="${STONE_BASE}" fill="${colors.stone}"/>
        <path d="${roofs}"/>${ornaments}
        <path d="${STOREYS.map(drawWindows).join('')}" stroke="none"/>
      </g>
      <path d="${STONE_JOINTS}" fill="none" stroke="${colors.joint}" stroke-width="7"/>
      <path d="${GABLES}" fill="${colors.wall}"/>
    </g>
  </g>`;
}
