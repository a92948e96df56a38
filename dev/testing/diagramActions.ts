import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, press } from './userActions';

const CANVAS_LAYOUT = { x: 0, y: 0, width: 390, height: 560 };

/** The canvas draws nothing until it knows its size. */
export async function layOutCanvas(): Promise<void> {
  const area = await screen.findByTestId('canvas-area');
  await fireEvent(area, 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
}

export async function openDiagram(name: string): Promise<void> {
  await openTab('Diagrams');
  await press(new RegExp(`^${name}`));
  await layOutCanvas();
}

/** Selects a node or a card the way a screen reader user does. */
export async function selectPerson(name: string): Promise<void> {
  await press('More');
  await press('List of people');
  await press(new RegExp(name));
}

function listCanvasProps(type: string): Record<string, unknown>[] {
  return screen
    .getByRole('img', { name: /list of people/ })
    .queryAll((element) => element.type === type)
    .map(({ props }) => props);
}

export function getCanvasTexts(): unknown[] {
  return listCanvasProps('RNSVGTSpan').map(({ content }) => content);
}

/** Returns the colours of the lines on the canvas, in the form that `processColor` gives. */
export function getCanvasLineColors(): unknown[] {
  return listCanvasProps('RNSVGPath').map(
    ({ stroke }) => (stroke as { payload?: number })?.payload,
  );
}
