import { OPERATOR_COLORS, THEMES, TONES } from "./colors";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createColorPairs(texts, fills) {
  return texts.flatMap((text) => fills.map((fill) => [text, fill]));
}

const TEXT_PAIRS = [
  ...createColorPairs(
    ["text", "secondaryText", "link", "error"],
    ["pageTop", "pageMiddle", "pageBottom", "card", "input", "brandSoft"],
  ),
  ...createColorPairs(["price", "success", "warning"], ["card"]),
  ...createColorPairs(["onFill"], ["action", "successFill", "errorFill"]),
  ...createColorPairs(["onBrightFill"], ["brand", "warningFill"]),
  ...Object.values(TONES).flatMap(({ text, fill }) => createColorPairs([text, "text"], [fill])),
];

describe.each(Object.entries(THEMES))("the %s theme meets WCAG AA", (_scheme, { colors }) => {
  test.each(TEXT_PAIRS)("for %s on %s", (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(OPERATOR_COLORS))("for text on the colour of %s", (_operator, fill) => {
    expect(getContrastRatio(colors.onBrightFill, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test("for the icon of a cover's placeholder", () => {
    expect(getContrastRatio(colors.price, colors.coverPlaceholder)).toBeGreaterThanOrEqual(3);
  });

  test("for the input border on a card", () => {
    expect(getContrastRatio(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
