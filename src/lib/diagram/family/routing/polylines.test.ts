import { formatRoundedPath, traceBar } from './polylines';

const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

describe('formatRoundedPath', () => {
  it('rounds a corner', () => {
    const path = formatRoundedPath(createPoints([0, 0], [0, 30], [50, 30]));
    expect(path).toBe('M0 0L0 22Q0 30 8 30L50 30');
  });

  it('limits the radius to half of the shorter segment', () => {
    const path = formatRoundedPath(createPoints([0, 0], [0, 30], [6, 30]));
    expect(path).toBe('M0 0L0 27Q0 30 3 30L6 30');
  });
});

describe('traceBar', () => {
  const origin = { x: 0, y: 0 };

  it('draws one straight line to an end below the origin', () => {
    expect(traceBar(origin, 20, createPoints([0, 40]))).toEqual([createPoints([0, 0], [0, 40])]);
  });

  it('continues the bar into the outermost end and drops to the inner ones', () => {
    expect(traceBar(origin, 20, createPoints([30, 40], [60, 40]))).toEqual([
      createPoints([0, 0], [0, 20], [60, 20], [60, 40]),
      createPoints([30, 20], [30, 40]),
    ]);
  });
});
