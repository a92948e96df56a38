import { Platform, type TextStyle } from 'react-native';

export const DISPLAY_FONT_FAMILY = 'ZenOldMincho_700Bold';

const SYSTEM_SERIF: TextStyle = {
  fontFamily: Platform.select({ ios: 'ui-serif', default: 'serif' }),
  // The Latin letters of Zen Old Mincho Bold are lighter than a system bold.
  fontWeight: '500',
};
const MACRON_PATTERN = /[āēīōū]/i;

export const textVariants = {
  recordTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 32, lineHeight: 42 },
  screenTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 30, lineHeight: 40 },
  headline: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 19, lineHeight: 26 },
  name: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  callout: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Zen Old Mincho has no ō or ū, so a text with a macron is set wholly in the system serif. */
export function getDisplayFont(text: string): TextStyle {
  return MACRON_PATTERN.test(text) ? SYSTEM_SERIF : { fontFamily: DISPLAY_FONT_FAMILY };
}
