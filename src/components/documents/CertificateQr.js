import { useMemo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { QUIET_ZONE_MODULE_COUNT, measureQrCode } from "../../utils/certificateQr";
import Notice from "../common/Notice";

/** Black on white in both themes, and at most `maxSize` wide. `children` follow a drawable code. */
const CertificateQr = ({ text, maxSize, children }) => {
  const { t } = useLocale();
  const colors = useColors();
  const measurement = useMemo(() => measureQrCode(text), [text]);

  if (!measurement) return <Notice tone="warning" text={t("documents.certificate.tooLong")} />;

  // A module is a whole number of pixels, because blurred edges make a dense code unreadable.
  const { moduleCount, errorCorrectionLevel } = measurement;
  const totalModuleCount = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  const modulePixels = Math.floor((maxSize * PixelRatio.get()) / totalModuleCount);
  const moduleSize = modulePixels / PixelRatio.get();

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("documents.certificate.qrLabel")}
        style={[
          styles.frame,
          { padding: QUIET_ZONE_MODULE_COUNT * moduleSize, backgroundColor: colors.qrBackground },
        ]}
      >
        <QRCode
          value={text}
          size={moduleCount * moduleSize}
          ecl={errorCorrectionLevel}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
});

export default CertificateQr;
