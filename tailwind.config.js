const colors = require('./src/components/ui/palette.json');

// Type is in rem and space in px, so that a browser's text size setting does
// to the preview what a phone's does to the app.
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];
const steps = Array.from({ length: 193 }, (_, half) => half / 2);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    screens: { roomy: '360px' },
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { xl: '12px', '2xl': '16px', '3xl': '24px', full: '9999px' },
    fontFamily: {
      body: ['SourceSans3_400Regular'],
      strong: ['SourceSans3_600SemiBold'],
      display: ['Fraunces_600SemiBold'],
    },
    fontSize: {
      xs: type(12, 16),
      sm: type(14, 19),
      base: type(16, 22),
      lg: type(17, 22),
      xl: type(20, 26),
      '2xl': type(26, 31),
      '3xl': type(29, 35),
    },
  },
};
