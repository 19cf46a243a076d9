import { DOCUMENT_TYPES } from "./documentTypes";
import { DARK_THEME, LIGHT_THEME, TONES } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

// The formulas of WCAG 2.2.
const getLuminance = (color) => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...["text", "secondaryText", "primary", ...TONES].flatMap((color) => [
    [color, "surface"],
    [color, "background"],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ["onPrimary", "primary"],
  ...["header", "brand", "brandDark", "badge", "viewfinder"].map((color) => ["onHeader", color]),
];

describe.each([
  ["light", LIGHT_THEME.colors],
  ["dark", DARK_THEME.colors],
])("the %s theme", (_, colors) => {
  it.each(TEXT_PAIRS)("has legible %s on %s", (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(["outline", ...Object.keys(DOCUMENT_TYPES)])("has a visible %s color", (name) => {
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
