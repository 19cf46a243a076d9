import { Text } from "react-native";

import { TEXT_VARIANTS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";

// Large text is already legible, so it grows less and its words keep fitting on a line.
const MAX_FONT_SCALES = { display: 1.4, title: 1.5, heading: 1.7 };

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a theme color. */
const AppText = ({ variant = "body", color = "text", isCentered, style, ...props }) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
};

export default AppText;
