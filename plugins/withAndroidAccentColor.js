const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

const createColorMod = (value) => (modConfig) => {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
  return modConfig;
};

const addThemeItem = (modConfig) => {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
};

/** Colors the native date picker, text cursor and selection handles, which default to teal. */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeItem],
  ]);
