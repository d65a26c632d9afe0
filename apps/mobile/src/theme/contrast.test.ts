import { ACCENTS } from '@fernday/core/constants';

import { LABEL_COLORS } from '@/lib/labels/colors';

import { getColors } from './palettes';

const TEXT_COLORS = ['text', 'quiet', 'accent', 'danger', 'warning'];
const SURFACES = ['page', 'panel', 'card', 'tint', 'dangerTint', 'warningTint'];
const INVERSE_PAIRS = [
  ['onAccent', 'accent'],
  ['card', 'text'],
  ['card', 'danger'],
];

// The relative luminance and contrast ratio of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(pair) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const findPairsBelow = (minRatio, pairs) =>
  pairs.filter((pair) => !(getContrastRatio(pair) >= minRatio));

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(getContrastRatio(['#767676', '#FFFFFF'])).toBeCloseTo(4.54, 2);
});

describe.each(
  ACCENTS.flatMap((accent) => [
    [accent, 'light'],
    [accent, 'dark'],
  ]),
)('%s %s', (accent, scheme) => {
  const colors = getColors(accent, scheme);
  const pairWithSurfaces = (color) => SURFACES.map((surface) => [color, colors[surface]]);

  test('text reaches 4.5:1 on every surface', () => {
    expect(
      findPairsBelow(
        4.5,
        TEXT_COLORS.flatMap((name) => pairWithSurfaces(colors[name])),
      ),
    ).toEqual([]);
  });

  test('text on filled controls reaches 4.5:1', () => {
    expect(
      findPairsBelow(
        4.5,
        INVERSE_PAIRS.map((pair) => pair.map((name) => colors[name])),
      ),
    ).toEqual([]);
  });

  test('category and tag colors reach 4.5:1 on every surface', () => {
    expect(
      findPairsBelow(
        4.5,
        LABEL_COLORS.flatMap((color) => pairWithSurfaces(color[scheme])),
      ),
    ).toEqual([]);
  });

  test('the outline of controls reaches 3:1', () => {
    expect(
      findPairsBelow(3, [
        [colors.outline, colors.card],
        [colors.outline, colors.panel],
      ]),
    ).toEqual([]);
  });
});
