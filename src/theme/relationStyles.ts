import type { ColorName } from './colors';

export interface LineStyle {
  color: ColorName;
  width: number;
  dashPattern?: number[];
  isDouble?: boolean;
  hasArrow?: boolean;
}

/** Every kind differs from the others in shape as well as in colour. */
export const relationStyles = {
  lordVassal: { color: 'lordVassal', width: 2.2, hasArrow: true },
  alliance: { color: 'alliance', width: 2.6 },
  hostility: { color: 'hostility', width: 2.2, dashPattern: [6, 7] },
  parentChild: { color: 'warning', width: 2, dashPattern: [10, 5, 0.5, 5], hasArrow: true },
  spouse: { color: 'text', width: 6, isDouble: true },
  other: { color: 'textSecondary', width: 2.4, dashPattern: [0.5, 6] },
} satisfies Record<string, LineStyle>;

export const familyLineStyles = {
  descent: { color: 'textSecondary', width: 1.4 },
  adoption: { color: 'textSecondary', width: 1.4, dashPattern: [3, 5] },
  marriage: { color: 'textSecondary', width: 6, isDouble: true },
} satisfies Record<string, LineStyle>;
