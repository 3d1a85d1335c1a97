const path = require('node:path');
const { colors, MAX_CONTENT_WIDTH } = require('./src/theme/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the preview in dev/ builds from another working directory.
  content: ['app', 'src'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx').replaceAll('\\', '/'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
  },
};
