import tokens from './tokens.json';

const SURFACES = ['background', 'surface', 'surface-muted', 'primary-muted'];
const PAGE_SURFACES = ['background', 'surface'];

function createPairs(colors: string[], surfaces: string[]) {
  return colors.flatMap(color => surfaces.map(surface => [color, surface]));
}

const TEXT_PAIRS = [
  ...createPairs(['foreground', 'foreground-muted', 'primary'], SURFACES),
  ...createPairs(['success', 'warning', 'danger'], PAGE_SURFACES),
  ['success', 'success-muted'],
  ['warning', 'warning-muted'],
  ['danger', 'danger-muted'],
  ['on-primary', 'primary'],
  ['background', 'foreground'],
];

const GRAPHIC_PAIRS = [
  ...createPairs(['protein', 'carbs', 'fat'], ['surface', 'surface-muted']),
  ...createPairs(['border-strong'], PAGE_SURFACES),
  ['primary', 'border'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex: string, secondHex: string) {
  const luminances = [firstHex, secondHex].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the ratio of black to white is 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(tokens.colors))('%s theme', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (color, surface) => {
    expect(getContrastRatio(palette[color], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s has a contrast of at least 3', (color, surface) => {
    expect(getContrastRatio(palette[color], palette[surface])).toBeGreaterThanOrEqual(3);
  });

  test.each(tokens.avatarColors)('an initial on %s has a contrast of at least 4.5', avatarColor => {
    expect(getContrastRatio(palette['on-avatar'], avatarColor)).toBeGreaterThanOrEqual(4.5);
  });
});
