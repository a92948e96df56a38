export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F6F1E7',
  surface: '#FFFCF6',
  surfaceMuted: '#ECE5D6',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#FFFCF6',
  border: '#DFD6C4',
  text: '#211D19',
  textSecondary: '#675E53',
  accent: '#B0361E',
  accentMuted: '#F4DFD6',
  textOnAccent: '#FFFFFF',
  textOnAvatar: '#FFFCF6',
  lordVassal: '#2F4B7C',
  alliance: '#286B4A',
  hostility: '#B0361E',
  warning: '#80590B',
  warningMuted: '#FAEFCF',
  error: '#B3261E',
  scrim: 'rgba(21, 19, 15, 0.5)',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  background: '#15130F',
  surface: '#211E19',
  surfaceMuted: '#2C2821',
  surfaceRaised: '#464036',
  border: '#3A352C',
  text: '#EFE8DA',
  textSecondary: '#ABA293',
  accent: '#EE8468',
  accentMuted: '#3D231B',
  textOnAccent: '#15130F',
  textOnAvatar: '#FFFCF6',
  lordVassal: '#93B1E6',
  alliance: '#74C49A',
  hostility: '#EE8468',
  warning: '#E2BC63',
  warningMuted: '#372C12',
  error: '#F2998F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light, dark };
