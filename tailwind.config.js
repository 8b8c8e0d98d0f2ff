const plugin = require('tailwindcss/plugin');
const { colors, fonts, radii, sizes, typeScale } = require('./theme/tokens.json');

function mapValues(record, transform) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function formatPixels(value) {
  return `${value}px`;
}

/** Variables hold RGB channels, not hex values, so that classes like `bg-primary/30` work. */
function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--color-${name}`,
      hex
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  theme: {
    // These scales replace Tailwind's, so a value outside the tokens has no class.
    colors: {
      transparent: 'transparent',
      ...mapValues(colors.light, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight }) =>
      [fontSize, lineHeight].map(formatPixels),
    ),
    extend: {
      fontFamily: mapValues(fonts, fontFamily => [fontFamily]),
      borderRadius: mapValues(radii, formatPixels),
      spacing: mapValues(sizes, formatPixels),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(colors.dark) },
      }),
    ),
  ],
};
