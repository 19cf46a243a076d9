import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import { useLayoutEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useSelector } from "react-redux";

import { DARK_THEME, LIGHT_THEME } from "../../constant/theme";
import { useServices } from "../../hooks/useServices";
import { i18n, resolveLanguage } from "../../i18n/locale";
import { selectChosenLanguage } from "../../store/settings/settingsSlice";

const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, MaterialDesignIcons };

/** Supplies the fonts, the theme and the language. */
const AppearanceProvider = ({ children }) => {
  const { deviceInfo } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const language = resolveLanguage(useSelector(selectChosenLanguage), deviceInfo.getLanguages());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </I18nextProvider>
  );
};

export default AppearanceProvider;
