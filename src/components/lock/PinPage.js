import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import Logo from "../common/Logo";

const MIN_HEIGHT_WITH_LOGO = 700;

/** Centers a PIN pad, under the logo if there is room for it. */
const PinPage = ({ hasLogo = true, children }) => {
  const { height, hasLargeText } = useLayout();
  return (
    <View style={styles.page}>
      {hasLogo && height >= MIN_HEIGHT_WITH_LOGO && !hasLargeText && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg },
  logo: { alignItems: "center" },
});

export default PinPage;
