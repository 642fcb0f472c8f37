export const ACCENTS = {
  magenta: { light: '#A707AB', dark: '#F44BF8' },
  blue: { light: '#1450D6', dark: '#618EF0' },
  orange: { light: '#A33D08', dark: '#F4681F' },
  green: { light: '#0F6D32', dark: '#17AB4E' },
  teal: { light: '#0C6D63', dark: '#14B8A6' },
  pink: { light: '#B51363', dark: '#EE60A6' },
  amber: { light: '#7F5F00', dark: '#FFBF00' },
  indigo: { light: '#4B0082', dark: '#B959FF' },
};

const SCHEME_COLORS = {
  light: {
    page: '#FFFFFF',
    panel: '#F1F5F9',
    tile: '#E5E7EB',
    outline: '#00000000',
    divider: '#0000001F',
    ink: '#000000',
    soft: '#52525B',
    danger: '#BC1010',
    inverse: '#FFFFFF',
  },
  dark: {
    page: '#0A0A0A',
    panel: '#18181B',
    tile: '#212121',
    outline: '#FFFFFF1A',
    divider: '#FFFFFF24',
    ink: '#FFFFFF',
    soft: '#A1A1AA',
    danger: '#F26363',
    inverse: '#000000',
  },
};

export const BRAND_BACKGROUND = '#121212';
export const BRAND_GRADIENT = [ACCENTS.magenta.dark, '#22D3EE'];
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' };
export const TRANSITION_MS = 150;

const TINT_RATIO = 0.125;

/** Returns an opaque color, so that text on a tint has the same contrast over every surface. */
function mixTint(color, pageColor) {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hexColor) => parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(readChannel(color) * TINT_RATIO + readChannel(pageColor) * (1 - TINT_RATIO));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the color of each role. tailwind.config.cjs lists the same roles as classes. */
export function createPalette(scheme, accentName) {
  const colors = SCHEME_COLORS[scheme];
  const accent = (ACCENTS[accentName] ?? ACCENTS.magenta)[scheme];
  return {
    ...colors,
    accent,
    tint: mixTint(accent, colors.page),
    dangerTint: mixTint(colors.danger, colors.page),
  };
}
