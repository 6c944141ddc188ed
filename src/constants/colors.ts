const palette = {
  white: "#FFFFFF",
  black: "#000000",
  night: "#0C0C1B",
  slate900: "#0F172A",
  slate500: "#7C8AA0",
  slate50: "#F8FAFC",
  orange: "#FF8A00",
  blue: "#0066CC",
  green: "#15803D",
  amber: "#FBBF24",
  red: "#B91C1C",
};

/** Colours that are the same in both themes. */
const fixedColors = {
  brand: palette.orange,
  action: palette.blue,
  inputBorder: palette.slate500,
  successFill: palette.green,
  warningFill: palette.amber,
  errorFill: palette.red,
  /** Text on `action`, `successFill`, `errorFill`, `overlay` and `black`. */
  onFill: palette.white,
  /** Text on `brand`, `warningFill` and the operator colours. */
  onBrightFill: palette.slate900,
  overlay: "rgba(15, 23, 42, 0.78)",
  backdrop: "rgba(12, 12, 27, 0.6)",
  favorite: "#E02424",
  white: palette.white,
  black: palette.black,
  night: palette.night,
};

const lightColors = {
  ...fixedColors,
  pageTop: palette.white,
  pageMiddle: "#FFE9C7",
  pageBottom: "#FFD9A0",
  card: palette.white,
  cardBorder: "#E3E3E5",
  input: palette.slate50,
  track: "#E9EAEE",
  text: palette.slate900,
  secondaryText: "#475569",
  brandSoft: "#FFF4E6",
  coverPlaceholder: "#FFD199",
  price: "#C2410C",
  link: "#005BB8",
  linkSoft: "#E8F2FC",
  success: palette.green,
  successSoft: "#DCFCE7",
  warning: "#B45309",
  warningSoft: "#FEF6D9",
  error: palette.red,
  errorSoft: "#FEE9E9",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  pageTop: palette.night,
  pageMiddle: palette.night,
  pageBottom: "#24150F",
  card: "#1A1B2E",
  cardBorder: "#2E3049",
  input: "#12132A",
  track: "#2E3049",
  text: palette.slate50,
  secondaryText: "#A9B4C6",
  brandSoft: "#33230F",
  coverPlaceholder: "#4A2C0C",
  price: "#FFA500",
  link: "#66B2FF",
  linkSoft: "#14294A",
  success: "#4ADE80",
  successSoft: "#12301F",
  warning: palette.amber,
  warningSoft: "#382C0C",
  error: "#FCA5A5",
  errorSoft: "#3B171C",
};

export const THEMES = {
  light: { isDark: false, colors: lightColors, pageGradientStops: [0, 0.75, 1] },
  dark: { isDark: true, colors: darkColors, pageGradientStops: [0, 0.3, 1] },
} as const;

export type ColorScheme = keyof typeof THEMES;

/** The text and fill of each meaning that a pill, notice or icon can carry. */
export const TONES = {
  brand: { text: "price", fill: "brandSoft" },
  info: { text: "link", fill: "linkSoft" },
  success: { text: "success", fill: "successSoft" },
  warning: { text: "warning", fill: "warningSoft" },
  error: { text: "error", fill: "errorSoft" },
  neutral: { text: "secondaryText", fill: "track" },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const OPERATOR_COLORS = {
  wave: "#1DC8FF",
  mtn: "#FFCC00",
  orange: "#FF7900",
  moov: "#7DB5EC",
};

export const EVENT_STATUS_TONES = {
  published: "success",
  ended: "neutral",
  cancelled: "error",
} as const;
