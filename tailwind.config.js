// Classes give layout and spacing only. Colour comes from the theme.
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.tsx']},
  darkMode: 'class',
  presets: [require('nativewind/preset')],
};
