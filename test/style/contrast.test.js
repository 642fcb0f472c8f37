import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCENTS, createPalette } from '../../style/theme.js';
import tailwindConfig from '../../tailwind.config.cjs';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'panel', 'tile'];
const BACKGROUNDS_BY_TEXT_ROLE = {
  ink: [...SURFACES, 'tint', 'dangerTint'],
  soft: [...SURFACES, 'tint', 'dangerTint'],
  accent: [...SURFACES, 'tint'],
  danger: [...SURFACES, 'dangerTint'],
  inverse: ['accent', 'danger', 'ink'],
};

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const scheme of ['light', 'dark']) {
  for (const accent of Object.keys(ACCENTS)) {
    test(`all text passes 4.5:1 with the ${accent} accent in ${scheme}`, () => {
      const palette = createPalette(scheme, accent);
      for (const [textRole, backgroundRoles] of Object.entries(BACKGROUNDS_BY_TEXT_ROLE)) {
        for (const backgroundRole of backgroundRoles) {
          const contrast = getContrast(palette[textRole], palette[backgroundRole]);
          assert.ok(contrast >= MIN_CONTRAST, `${textRole} on ${backgroundRole} is ${contrast}`);
        }
      }
    });
  }
}

test('the color classes read exactly the roles of the palette', () => {
  const variableNames = Object.values(tailwindConfig.theme.colors).flatMap(
    (color) => color.match(/^var\(--(\w+)\)$/)?.[1] ?? [],
  );
  assert.deepEqual(variableNames.sort(), Object.keys(createPalette('light', 'magenta')).sort());
});
