import { MD3DarkTheme, MD3LightTheme, configureFonts } from "react-native-paper";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { card: 12, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;

export const FONTS = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

/** Each tone has a text color of its name, and a background of its name followed by "Tint". */
export const TONES = ["info", "success", "warning", "danger", "neutral"];

const FIXED_COLORS = {
  brand: "#0071CE",
  brandDark: "#004E96",
  brandAccent: "#9FE3C4",
  onHeader: "#FFFFFF",
  badge: "#D92D20",
  qrForeground: "#000000",
  qrBackground: "#FFFFFF",
  viewfinder: "#14181D",
  backdrop: "#00000099",
  transparent: "#00000000",
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: "#0071CE",
  onPrimary: "#FFFFFF",
  header: "#0071CE",
  background: "#F5F7FA",
  surface: "#FFFFFF",
  divider: "#E5E7EB",
  outline: "#838D9B",
  text: "#1F2937",
  secondaryText: "#5B6472",
  info: "#0062B3",
  infoTint: "#E3F2FD",
  success: "#047857",
  successTint: "#DFF5EA",
  warning: "#9A4A06",
  warningTint: "#FEF1D6",
  danger: "#B91C1C",
  dangerTint: "#FDE8E8",
  neutral: "#5B6472",
  neutralTint: "#EEF1F5",
  referenceRange: "#8FD6B4",
  examination: "#0071CE",
  referral: "#6D28D9",
  prescription: "#047857",
  vaccination: "#0E7490",
  labResult: "#BE185D",
  hospitalStay: "#C2410C",
  protocol: "#4338CA",
  medicalExpertise: "#92610A",
  longTermCare: "#4D7C0F",
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: "#6DB8FF",
  onPrimary: "#06213B",
  header: "#12304D",
  background: "#0E141B",
  surface: "#19222D",
  divider: "#2A3644",
  outline: "#6F7D8F",
  text: "#EDF1F6",
  secondaryText: "#A3AFBF",
  info: "#8CC7FF",
  infoTint: "#16324D",
  success: "#62D6A4",
  successTint: "#123528",
  warning: "#F5C065",
  warningTint: "#3A2C10",
  danger: "#FF9B9B",
  dangerTint: "#421C1F",
  neutral: "#A3AFBF",
  neutralTint: "#243040",
  referenceRange: "#2F7A5B",
  examination: "#6DB8FF",
  referral: "#C4A7FA",
  prescription: "#62D6A4",
  vaccination: "#67D0E6",
  labResult: "#F793BD",
  hospitalStay: "#FDA97A",
  protocol: "#A9B0FB",
  medicalExpertise: "#E8C06A",
  longTermCare: "#B1D877",
};

const createTheme = (paperTheme, colors) => ({
  ...paperTheme,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
  colors: {
    ...paperTheme.colors,
    ...colors,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    surfaceVariant: colors.neutralTint,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    error: colors.danger,
  },
});

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

/** Returns the six-digit hex `color` at 12% opacity. */
export const getTint = (color) => `${color}1F`;
