import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { useWebVersion } from "../../hooks/useWebVersion";
import AppText from "../common/AppText";
import IconText from "../common/IconText";
import Touchable from "../common/Touchable";

const NUMBER_SIZE = 28;

const Step = ({ number, text, children }) => {
  const size = NUMBER_SIZE * useLayout().fontScale;
  return (
    <View style={styles.step}>
      <View
        style={[
          styles.number,
          { width: size, height: size, backgroundColor: useColors().infoTint },
        ]}
      >
        <AppText variant="secondaryStrong" color="info">
          {number}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText>{text}</AppText>
        {children}
      </View>
    </View>
  );
};

const LinkSteps = () => {
  const { t } = useLocale();
  const { address, openWebVersion } = useWebVersion();
  return (
    <View style={styles.steps}>
      <Touchable role="link" onPress={openWebVersion}>
        <Step number={1} text={t("link.welcome.signInStep")}>
          <IconText icon="open-in-new" variant="secondaryStrong" color="info" text={address} />
        </Step>
      </Touchable>
      <Step number={2} text={t("link.welcome.chooseStep")} />
      <Step number={3} text={t("link.welcome.scanStep")} />
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { flexGrow: 1, gap: SPACING.sm },
  step: { flexDirection: "row", gap: SPACING.md },
  number: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  text: { flex: 1, paddingTop: 3 },
});

export default LinkSteps;
