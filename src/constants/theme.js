/** Text follows the phone's text size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

// Widths of the window divided by the font scale.
const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 270;

const fonts = {
  heading: 'Poppins-SemiBold',
  label: 'Poppins-Medium',
  body: 'Nunito-Medium',
  strong: 'Nunito-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return {fontFamily, fontSize, lineHeight};
}

const sharedTokens = {
  typography: {
    display: createTextStyle(fonts.heading, 40, 48),
    figure: createTextStyle(fonts.heading, 22, 30),
    title: createTextStyle(fonts.heading, 20, 28),
    heading: createTextStyle(fonts.heading, 16, 22),
    label: createTextStyle(fonts.heading, 14, 20),
    rowTitle: createTextStyle(fonts.label, 15, 22),
    option: createTextStyle(fonts.label, 14, 20),
    tab: createTextStyle(fonts.label, 12, 18),
    body: createTextStyle(fonts.body, 16, 22),
    strong: createTextStyle(fonts.strong, 16, 22),
    caption: createTextStyle(fonts.body, 14, 20),
    captionStrong: createTextStyle(fonts.strong, 14, 20),
    badge: createTextStyle(fonts.strong, 13, 20),
  },
  spacing: {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24},
  radii: {badge: 8, input: 12, card: 14, sheet: 24, round: 999},
  sizes: {
    accent: 40,
    touchTarget: 48,
    input: 52,
    primaryAction: 56,
    thumbnail: 82,
  },
};

const sharedColors = {
  primary: '#006EC2',
  onPrimary: '#FFFFFF',
  heroEnd: '#0A3F73',
  heroOverlay: 'rgba(4, 11, 17, 0.28)',
  heroLive: '#7EE2B8',
  destructive: '#B42318',
  onAccent: '#0D1B2A',
  paper: '#FFFFFF',
  ink: '#0D1B2A',
  brand: '#F5CD47',
  chartBar: '#1E88DB',
  chartHighlight: '#F59E0B',
  backdrop: 'rgba(4, 11, 17, 0.6)',
};

/** The colour of each module's round icon. */
export const ACCENTS = {
  hours: '#8DBBFF',
  trips: '#8DBBFF',
  deviations: '#FF9C94',
  checklists: '#7EE2B8',
  safetyForms: '#FEB983',
  machines: '#F5CD47',
  certificates: '#B8ACF6',
  chemicals: '#F9A3BF',
  sites: '#8BDBE5',
  administration: '#C3CAD5',
};

/**
 * A status colour. `colors[tone]` is its text colour and `colors[tone + 'Tint']` its background.
 *
 * @typedef {'success' | 'warning' | 'danger' | 'info' | 'neutral'} Tone
 */

export const lightTheme = {
  ...sharedTokens,
  statusBarStyle: 'dark-content',
  colorScheme: 'light',
  colors: {
    ...sharedColors,
    link: '#0067B6',
    background: '#F1F2F3',
    surface: '#FFFFFF',
    input: '#F5F6FA',
    border: '#E3E3ED',
    outline: '#8B8D97',
    text: '#1F2328',
    muted: '#5E5E5E',
    success: '#0B6B3A',
    successTint: '#DDF6E8',
    warning: '#804A00',
    warningTint: '#FFF0D1',
    danger: '#B42318',
    dangerTint: '#FDE7E5',
    info: '#005A9E',
    infoTint: '#E1EFFB',
    neutral: '#4A5260',
    neutralTint: '#E9EBEF',
  },
};

export const darkTheme = {
  ...sharedTokens,
  statusBarStyle: 'light-content',
  colorScheme: 'dark',
  colors: {
    ...sharedColors,
    link: '#6DB8F7',
    background: '#040B11',
    surface: '#0D1B2A',
    input: '#132538',
    border: '#24364A',
    outline: '#6B7C90',
    text: '#EBEBF0',
    muted: '#A4A4AD',
    success: '#6FE0A6',
    successTint: '#0E3324',
    warning: '#FFC866',
    warningTint: '#3A2A08',
    danger: '#FF9C94',
    dangerTint: '#42171A',
    info: '#8CC8FA',
    infoTint: '#0F2F4D',
    neutral: '#C3CAD5',
    neutralTint: '#223246',
  },
};

/**
 * Returns the tokens of `colorScheme`, and how much room text has in a window of `width`.
 * `isNarrow` leaves none for a badge beside a title, and `isTextLarge` none for any second text.
 */
export function createTheme({colorScheme, width, fontScale}) {
  return {
    ...(colorScheme === 'dark' ? darkTheme : lightTheme),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isNarrow: width / fontScale < NARROW_WIDTH,
    isTextLarge: width / fontScale < LARGE_TEXT_WIDTH,
  };
}

/** @typedef {ReturnType<typeof createTheme>} Theme */
