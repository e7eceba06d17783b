import { useColorScheme } from "react-native";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";
import { getTagKey } from "../Model/Format/title";
import { useSettings } from "../State/storeHooks";

export const FONT_FAMILIES = { regular: "Roboto_400Regular", medium: "Roboto_500Medium", bold: "Roboto_700Bold" };
export const CARD_RADIUS = 12;
export const DIALOG_RADIUS = 28;
export const PAGE_PADDING = 12;
export const MIN_TOUCH_SIZE = 48;

const LIGHT_PALETTE = {
  primary: "#00696B",
  onPrimary: "#FFFFFF",
  primaryContainer: "#CDEDEC",
  onPrimaryContainer: "#004F51",
  page: "#EDF2F1",
  card: "#FFFFFF",
  /** Outlines cards only where they have the page's colour. */
  cardOutline: "transparent",
  header: "#DDE7E6",
  selectionHeader: "#00696B",
  onSelectionHeader: "#FFFFFF",
  dialog: "#FFFFFF",
  text: "#171D1D",
  secondaryText: "#3F4948",
  divider: "#BEC9C8",
  fieldOutline: "#6F7979",
  /** The ground behind a missing or loading picture. */
  placeholder: "#DDE7E6",
  notice: "#8A5A00",
  noticeContainer: "#FFE9C2",
  toast: "#2B3232",
  onToast: "#EDF2F1",
  toastAction: "#80D4D5",
  tags: ["#1565C0", "#BF360C", "#2E7D32", "#6A1B9A", "#AD1457", "#00695C", "#6D4C41", "#3949AB"],
  onTag: "#FFFFFF",
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  primary: "#80D4D5",
  onPrimary: "#003738",
  primaryContainer: "#124B4C",
  onPrimaryContainer: "#9CF1F2",
  page: "#0F1515",
  card: "#1C2424",
  cardOutline: "transparent",
  header: "#1C2424",
  selectionHeader: "#124B4C",
  onSelectionHeader: "#DDE4E3",
  dialog: "#252E2E",
  text: "#DDE4E3",
  secondaryText: "#BEC9C8",
  divider: "#3F4948",
  fieldOutline: "#899392",
  placeholder: "#303A3A",
  notice: "#F3BD6E",
  noticeContainer: "#4A3200",
  toast: "#DDE4E3",
  onToast: "#171D1D",
  toastAction: "#00696B",
  tags: ["#90CAF9", "#FFAB91", "#A5D6A7", "#CE93D8", "#F48FB1", "#80CBC4", "#D7CCC8", "#B3BCF5"],
  onTag: "#171D1D",
};

const BLACK_PALETTE: Palette = {
  ...DARK_PALETTE,
  page: "#000000",
  card: "#000000",
  cardOutline: "#252E2E",
  header: "#000000",
  dialog: "#161C1C",
};

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** Each weight is a font file of its own, so the family carries the weight. */
function createFonts(): MD3Theme["fonts"] {
  const entries = Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
    const isMedium = font.fontWeight === "500" || /^(title|headline)/.test(variant);
    const fontFamily = isMedium ? FONT_FAMILIES.medium : FONT_FAMILIES.regular;
    return [variant, { ...font, fontFamily, fontWeight: "normal", letterSpacing: 0 }];
  });
  return Object.fromEntries(entries) as MD3Theme["fonts"];
}

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, card, dialog } = palette;
  return {
    ...baseTheme,
    palette,
    fonts: createFonts(),
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer,
      secondary: primary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.placeholder,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.fieldOutline,
      outlineVariant: palette.divider,
      inverseSurface: palette.toast,
      inverseOnSurface: palette.onToast,
      inversePrimary: palette.toastAction,
      backdrop: "rgba(0, 0, 0, 0.55)",
      elevation: {
        level0: "transparent",
        level1: card,
        level2: dialog,
        level3: dialog,
        level4: dialog,
        level5: dialog,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
const BLACK_THEME = createTheme(MD3DarkTheme, BLACK_PALETTE);

/** The theme that the settings and the system ask for. Only `App` calls this; components call `useAppTheme`. */
export function useChosenTheme(): AppTheme {
  const systemScheme = useColorScheme();
  const choice = useSettings((settings) => settings.theme);
  const usesBlackBackground = useSettings((settings) => settings.usesBlackBackground);
  if ((choice === "system" ? systemScheme : choice) !== "dark") return LIGHT_THEME;
  return usesBlackBackground ? BLACK_THEME : DARK_THEME;
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** A tag has the same colour everywhere, in every session. */
export function getTagColor({ palette }: AppTheme, tag: string): string {
  const hash = [...getTagKey(tag)].reduce((total, character) => (total * 31 + character.charCodeAt(0)) % 9973, 0);
  return palette.tags[hash % palette.tags.length] ?? palette.primary;
}
