export type Paint = 'ink' | 'paper' | 'accent' | 'line';

/** Ink drawings before a vermilion sun, on a 200 × 160 grid. Later layers cover earlier ones. */
interface Drawing {
  sun: { x: number; y: number; radius: number };
  layers: [Paint, string][];
}

const GROUND: [Paint, string] = ['line', 'M12 152h176'];

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** A roof with upturned eaves, centred on `x`, whose lower edge is at `y`. */
function drawRoof(x: number, y: number, halfWidth: number, height: number): string {
  const ridge = halfWidth * 0.55;
  return `M${x - halfWidth} ${y - 5}Q${x - ridge - 4} ${y - 6} ${x - ridge} ${y - height}H${x + ridge}Q${x + ridge + 4} ${y - 6} ${x + halfWidth} ${y - 5}L${x + halfWidth - 6} ${y}H${x - halfWidth + 6}z`;
}

function drawPetal(x: number, y: number): string {
  return `M${x} ${y}q2-12 13-11l-1 4 4 1q-4 11-16 6z`;
}

export const DRAWINGS = {
  helmet: {
    sun: { x: 140, y: 52, radius: 40 },
    layers: [
      ['paper', 'M58 104h84q16 14 26 40q-22-6-42-4l-4-24H78l-4 24q-20-2-42 4q10-26 26-40z'],
      ['line', 'M46 118q15-3 31-2M39 131q18-4 36-3M154 118q-15-3-31-2M161 131q-18-4-36-3'],
      ['ink', 'M60 104q0-46 40-46t40 46q-40 22-80 0z'],
      ['paper', 'M62 96l-20-8-4 20 22 6zM138 96l20-8 4 20-22 6z'],
      [
        'paper',
        'M100 96Q70 88 66 50Q64 30 50 12l16 6l4-12q10 22 12 42q2 26 18 32q16-6 18-32q2-20 12-42l4 12l16-6q-14 18-16 38q-4 38-34 46z',
      ],
      ['accent', drawCircle(100, 90, 9)],
      ['line', 'M84 118q2 20 16 24q14-4 16-24M100 142l-10 11M100 142l10 11'],
    ],
  },
  keep: {
    sun: { x: 136, y: 48, radius: 40 },
    layers: [
      ['paper', 'M54 118h84q4 22 18 34H36q14-12 18-34z'],
      [
        'line',
        'M48 135h96M75 118l-3 17M96 118v17M117 118l3 17M62 135l-5 17M85 135l-1 17M107 135l1 17M130 135l5 17',
      ],
      ['paper', 'M62 100h68v18H62zM72 68h48v18H72zM83 38h26v16H83z'],
      ['line', 'M78 107v5M90 107v5M102 107v5M114 107v5M86 74v5M96 74v5M106 74v5'],
      ['ink', drawRoof(96, 101, 54, 17) + drawRoof(96, 69, 41, 17) + drawRoof(96, 39, 28, 20)],
      ['line', 'M82 19l-2-7M110 19l2-7'],
      GROUND,
    ],
  },
  mountainPath: {
    sun: { x: 58, y: 50, radius: 38 },
    layers: [
      ['paper', 'M20 152q36-14 58-52q16-26 42-26t38 30q10 30 26 48z'],
      ['line', 'M84 152q40-6 46-18t-20-18t10-18t4-20'],
      ['paper', 'M104 58h34v18h-34zM112 36h18v12h-18z'],
      ['ink', drawRoof(121, 60, 29, 13) + drawRoof(121, 37, 20, 15)],
      ['ink', 'M40 148l10-30 10 30zM24 150l7-20 7 20zM160 150l9-27 9 27z'],
      GROUND,
    ],
  },
  banners: {
    sun: { x: 132, y: 58, radius: 42 },
    layers: [
      ['line', 'M40 152V30M82 152V8M126 152V44'],
      ['ink', 'M40 36h28v82l-14-6-14 6z'],
      ['paper', 'M82 14h32v98l-16-7-16 7z'],
      ['ink', drawCircle(98, 34, 7) + drawCircle(98, 56, 7) + drawCircle(98, 78, 7)],
      ['paper', 'M126 50h28v76l-14-6-14 6zM54 48l9 11-9 11-9-11z'],
      ['ink', 'M140 62l8 14h-16zM126 92h28v6h-28z'],
      ['line', 'M164 152l4-10M171 152l6-7M26 152l-4-9'],
      GROUND,
    ],
  },
  noticeBoard: {
    sun: { x: 142, y: 50, radius: 40 },
    layers: [
      ['ink', 'M92 108h8v44h-8z'],
      ['paper', 'M46 48l50-20 50 20v62H46z'],
      ['ink', 'M34 48l62-27 62 27-3 6-59-24-59 24z'],
      ['line', 'M130 58v20M116 58v40M103 58v32M90 58v40M77 58v24'],
      ['accent', 'M56 88h11v11H56z'],
      ['paper', 'M72 152q4-12 14-12h20q10 0 14 12z'],
      GROUND,
    ],
  },
  books: {
    sun: { x: 140, y: 54, radius: 40 },
    layers: [
      ['paper', 'M100 136h72v16h-72zM106 120h62v16h-62z'],
      ['line', 'M160 136v16M156 120v16M108 144h36M114 128h28'],
      ['ink', 'M34 40h80v112H34z'],
      ['paper', 'M43 50h20v62H43zM102 40h12v112h-12z'],
      ['line', 'M102 58h12M102 83h12M102 109h12M102 134h12M53 58v12M53 77v8M53 92v12'],
      GROUND,
    ],
  },
  crests: {
    sun: { x: 100, y: 86, radius: 36 },
    layers: [
      ['line', 'M100 34L42 120h116z'],
      ['ink', drawCircle(100, 34, 26)],
      ['paper', 'M100 18l20 16-20 16-20-16z'],
      ['line', 'M90 26l20 16M110 26l-20 16'],
      ['paper', drawCircle(42, 120, 26) + drawCircle(158, 120, 26)],
      ['ink', 'M42 104l7 12H35zM34 118l7 12H27zM50 118l7 12H43z'],
      ['ink', drawCircle(158, 111, 5) + drawCircle(149, 126, 5) + drawCircle(167, 126, 5)],
    ],
  },
  handScroll: {
    sun: { x: 136, y: 50, radius: 40 },
    layers: [
      ['paper', 'M34 62q32-8 66 0t66 0v70q-32 8-66 0t-66 0z'],
      ['line', 'M48 98h104M62 98V78M88 98v20M114 98V80M138 98v20'],
      ['ink', drawCircle(62, 98, 3) + drawCircle(88, 98, 3) + drawCircle(138, 98, 3)],
      ['accent', drawCircle(114, 98, 5)],
      ['paper', 'M23 46h8v102h-8zM169 46h8v102h-8z'],
      ['ink', 'M18 55h18v84H18zM164 55h18v84h-18z'],
    ],
  },
  lantern: {
    sun: { x: 138, y: 52, radius: 38 },
    layers: [
      ['line', 'M30 26q34-16 64-12v16'],
      ['paper', 'M74 40h40q22 16 22 48t-22 48H74q-22-16-22-48t22-48z'],
      ['line', 'M60 56h68M54 72h80M52 88h84M54 104h80M60 120h68'],
      ['ink', `M74 30h40v10H74zM74 136h40v10H74z${drawCircle(94, 88, 17)}`],
      ['paper', 'M94 77l11 11-11 11-11-11z'],
    ],
  },
  plaques: {
    sun: { x: 140, y: 56, radius: 40 },
    layers: [
      ['line', 'M14 26q86 26 172 0M52 35v23M100 39v31M146 35v19'],
      ['paper', 'M34 66l18-12 18 12v66H34zM128 62l18-12 18 12v66h-36z'],
      ['ink', 'M82 80l18-12 18 12v66H82z'],
      ['line', 'M52 78v16M52 102v18M146 74v26M146 108v8'],
      ['paper', drawCircle(100, 98, 8)],
    ],
  },
  fallenBlossom: {
    sun: { x: 134, y: 56, radius: 40 },
    layers: [
      [
        'ink',
        'M14 30q40 6 62 24q22 16 56 14q-36 8-60-8Q48 44 14 40zM62 47q14-16 34-20q-18 8-28 24z',
      ],
      ['paper', drawPetal(92, 30) + drawPetal(126, 72) + drawPetal(62, 96) + drawPetal(100, 122)],
      ['paper', drawPetal(66, 148) + drawPetal(128, 148)],
      GROUND,
    ],
  },
  rain: {
    sun: { x: 142, y: 50, radius: 36 },
    layers: [
      [
        'line',
        'M96 84v68M28 30l-6 16M54 14l-6 16M22 110l-6 16M52 116l-6 16M146 116l-6 16M176 106l-6 16',
      ],
      ['paper', 'M96 42L24 88q72 20 144 0z'],
      ['line', 'M96 42L52 94M96 42L81 97M96 42l15 55M96 42l44 52'],
      ['ink', 'M96 42L74 56q22 8 44 0zM92 34h8v9h-8z'],
      GROUND,
    ],
  },
} satisfies Record<string, Drawing>;

export type IllustrationName = keyof typeof DRAWINGS;
