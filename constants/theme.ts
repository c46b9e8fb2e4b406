import { StyleSheet, type TextStyle } from 'react-native';

const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  surfaceRaised: '#F5F5F4',
  sheet: '#FFFFFF',
  /** The thumb of a pill toggle. */
  thumb: '#FFFFFF',
  /** The empty part of a bar or switch. */
  track: '#E4E4E2',
  text: '#191918',
  textMuted: '#666664',
  /** For what is disabled or decorative. It is too faint for text that must be read. */
  faint: '#A3A3A0',
  border: 'rgba(0, 0, 0, 0.14)',
  borderStrong: 'rgba(0, 0, 0, 0.28)',
  ink: '#191918',
  onInk: '#FFFFFF',
  accent: '#BC430E',
  accentSoft: '#FDF0E7',
  success: '#1B7340',
  successSoft: '#E8F5EC',
  warning: '#855700',
  warningSoft: '#FCF3DC',
  danger: '#BE2626',
  dangerSoft: '#FCECEC',
  overlay: 'rgba(0, 0, 0, 0.36)',
  /** The light that a pet is revealed in. */
  flash: '#FFFFFF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  background: '#161616',
  card: '#1B1B1B',
  surfaceRaised: '#242424',
  sheet: '#1E1E1E',
  thumb: '#3A3A3A',
  track: '#363636',
  text: '#EDEDEB',
  textMuted: '#A6A6A3',
  faint: '#696967',
  border: 'rgba(255, 255, 255, 0.15)',
  borderStrong: 'rgba(255, 255, 255, 0.3)',
  ink: '#EDEDEB',
  onInk: '#161616',
  accent: '#FF9559',
  accentSoft: '#35231A',
  success: '#62D391',
  successSoft: '#1A2C21',
  warning: '#F0C35F',
  warningSoft: '#302917',
  danger: '#FF8A80',
  dangerSoft: '#361E1D',
  overlay: 'rgba(0, 0, 0, 0.6)',
  flash: '#FFFFFF',
};

export const Colors: Record<Scheme, Palette> = { light, dark };

/** The text colour and ground of tags and notices. */
export const Tones = {
  neutral: { color: 'textMuted', ground: 'surfaceRaised' },
  accent: { color: 'accent', ground: 'accentSoft' },
  success: { color: 'success', ground: 'successSoft' },
  warning: { color: 'warning', ground: 'warningSoft' },
  danger: { color: 'danger', ground: 'dangerSoft' },
} satisfies Record<string, { color: ColorName; ground: ColorName }>;

export type Tone = keyof typeof Tones;

export const Fonts = {
  sans: 'DMSans_400Regular',
  sansMedium: 'DMSans_500Medium',
  sansSemiBold: 'DMSans_600SemiBold',
  sansBold: 'DMSans_700Bold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
};

export const Typography = {
  display: { fontFamily: Fonts.sansBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: Fonts.sansBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: Fonts.sansSemiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: Fonts.sansSemiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: Fonts.sans, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: Fonts.sansSemiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: Fonts.sansSemiBold, fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  caption: { fontFamily: Fonts.sans, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: Fonts.sansMedium, fontSize: 12, lineHeight: 16 },
  figureHero: { fontFamily: Fonts.monoBold, fontSize: 72, lineHeight: 82, letterSpacing: -3 },
  figureLarge: { fontFamily: Fonts.monoBold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  figure: { fontFamily: Fonts.monoBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.4 },
  figureSmall: { fontFamily: Fonts.mono, fontSize: 14, lineHeight: 19, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof Typography;

/** How far the phone's text size may enlarge each kind of text. A button's keeps to one line. */
export const MaxTextScale = { body: 2, button: 1.5, large: 1.4 };

export const Space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const Radius = { small: 6, card: 12, scene: 20, sheet: 22, pill: 999 };

export const Size = {
  hairline: StyleSheet.hairlineWidth,
  outline: 1,
  target: 44,
  button: 54,
  tabBar: 60,
  iconSmall: 15,
  icon: 20,
  iconLarge: 22,
  iconHero: 32,
  iconStroke: 1.8,
  maxContentWidth: 600,
};

export const Motion = { quickMs: 160, settleMs: 240 };
