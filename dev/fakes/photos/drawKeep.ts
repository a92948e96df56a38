export interface KeepColors {
  wall: string;
  roof: string;
  stone: string;
}

const SHADE = 'rgba(20, 24, 40, 0.16)';

function fillPath(context: OffscreenCanvasRenderingContext2D, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function drawStoneBase(context: OffscreenCanvasRenderingContext2D, color: string): void {
  const outline = 'M-135 30Q-100 -10 -92 -70H92Q100 -10 135 30Z';
  fillPath(context, color, outline);
  context.save();
  context.clip(new Path2D(outline));
  for (let row = 0; row < 9; row++) {
    for (let column = -8; column < 8; column++) {
      const tone = Math.abs(row * 7 + column * column * 3 + column) % 5;
      context.fillStyle = `rgba(255, 255, 255, ${0.05 + tone * 0.045})`;
      context.beginPath();
      context.roundRect(column * 19 + (row % 2) * 9, -69 + row * 11.5, 17.5, 10, 3);
      context.fill();
    }
  }
  fillPath(context, SHADE, 'M55 -70Q60 -10 82 30H140V-70Z');
  context.restore();
}

/** Draws one storey upwards from y = 0. `ridge` is half the width of the top of its roof. */
function drawStorey(
  context: OffscreenCanvasRenderingContext2D,
  { wall, roof }: KeepColors,
  halfWidth: number,
  ridge: number,
): void {
  const eave = halfWidth + 24;
  fillPath(context, wall, `M${-halfWidth} 0V-34H${halfWidth}V0Z`);
  fillPath(
    context,
    SHADE,
    `M${-halfWidth} -34H${halfWidth}V0H${halfWidth * 0.62}V-24H${-halfWidth}Z`,
  );
  for (let x = 6; x < halfWidth - 12; x += 19) {
    fillPath(context, roof, `M${x} -19h7v11h-7ZM${-x} -19h-7v11h7Z`);
  }
  fillPath(
    context,
    roof,
    `M${-eave} -38Q${-halfWidth} -37 ${-ridge} -56H${ridge}Q${halfWidth} -37 ${eave} -38
     Q${eave - 4} -29 ${halfWidth} -29H${-halfWidth}Q${4 - eave} -29 ${-eave} -38Z`,
  );
  fillPath(context, roof, 'M-34 -33Q-12 -44 0 -64Q12 -44 34 -33Z');
  fillPath(context, wall, 'M-18 -36Q-7 -43 0 -54Q7 -43 18 -36Z');
}

/** Draws a keep of about 270 by 330 units, whose base is centred on the origin. */
export function drawKeep(context: OffscreenCanvasRenderingContext2D, colors: KeepColors): void {
  context.save();
  drawStoneBase(context, colors.stone);
  const halfWidths = [88, 72, 56, 40];
  // From the top down, so that each gable covers the wall above it.
  for (let level = halfWidths.length - 1; level >= 0; level--) {
    context.save();
    context.translate(0, -70 - level * 55);
    drawStorey(context, colors, halfWidths[level] ?? 0, halfWidths[level + 1] ?? 30);
    context.restore();
  }
  fillPath(context, '#D9AE4E', 'M-30 -291q-5 -9 2 -15q-1 8 7 15ZM30 -291q5 -9 -2 -15q1 8 -7 15Z');
  context.restore();
}
