import { hex as getContrastRatio } from 'wcag-contrast';
import { VERSIONS } from '../../../src/domain/enums';
import { palettes } from '../../../src/styles/palettes';

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function getTextPairs(palette) {
  const { text, textMuted, accentText, danger, surface, surfaceMuted } = palette;
  const versionColors = VERSIONS.map((version) => palette[version]);
  return [
    ...combineColors(
      [text, textMuted, accentText, danger],
      [surface, surfaceMuted, ...palette.backgroundGradient],
    ),
    ...combineColors([palette.onAccent], palette.accentGradient),
    ...versionColors.flatMap((colors) =>
      combineColors([colors.text, text], [colors.tint, surface]),
    ),
  ];
}

describe.each([
  ['softLight', 4.5],
  ['dusk', 4.5],
  ['sage', 4.5],
  ['highContrast', 7],
])('%s palette', (theme, minRatio) => {
  const palette = palettes[theme];

  it(`has a text contrast of at least ${minRatio}:1`, () => {
    expect(getTextPairs(palette).filter((pair) => getContrastRatio(...pair) < minRatio)).toEqual(
      [],
    );
  });

  it('has a control border contrast of at least 3:1', () => {
    expect(getContrastRatio(palette.controlBorder, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
