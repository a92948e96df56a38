export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 14, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.22)';
