/** The font files by the name that a definition uses. All are under the SIL Open Font License. */
export const FONT_MODULES = {
  "Roboto-Regular": "@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf",
  "BarlowCondensed-Medium": "@expo-google-fonts/barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf",
  "BarlowCondensed-Bold": "@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf",
  "JosefinSans-Light": "@expo-google-fonts/josefin-sans/300Light/JosefinSans_300Light.ttf",
  "JosefinSans-SemiBold": "@expo-google-fonts/josefin-sans/600SemiBold/JosefinSans_600SemiBold.ttf",
  "Orbitron-Bold": "@expo-google-fonts/orbitron/700Bold/Orbitron_700Bold.ttf",
  "PlayfairDisplay-Medium": "@expo-google-fonts/playfair-display/500Medium/PlayfairDisplay_500Medium.ttf",
};

export type FontName = keyof typeof FONT_MODULES;
