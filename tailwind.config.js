const colors = require('./src/components/ui/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: {
      body: ['SourceSans3_400Regular'],
      strong: ['SourceSans3_600SemiBold'],
      display: ['Fraunces_600SemiBold'],
    },
  },
};
