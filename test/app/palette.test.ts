import {DARK, LIGHT} from '../../src/utils/palette';

const TEXT_TONES = ['strong', 'muted', 'accent', 'good', 'bad', 'caution'];
const PAIRS = [
  ...TEXT_TONES.flatMap(tone => [
    [tone, 'page'],
    [tone, 'surface'],
  ]),
  ['mutedOnRaised', 'raised'],
  ['onBrand', 'brand'],
  ['onBrand', 'destructive'],
];

// Both formulas are WCAG's.
function luminance(colour: string) {
  const [red, green, blue] = colour.match(/\w\w/g).map(hex => {
    const level = parseInt(hex, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: string[]) {
  const levels = colours.map(luminance);
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

test.each(Object.entries({light: LIGHT, dark: DARK}))(
  'text in the %s theme has a contrast of 4.5',
  (_, palette) => {
    expect(
      PAIRS.filter(
        ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
      ),
    ).toEqual([]);
  },
);
