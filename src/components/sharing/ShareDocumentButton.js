import { ActivityIndicator } from "react-native";
import { useDispatch } from "react-redux";

import { useColors } from "../../hooks/useColors";
import { useDocumentValidity } from "../../hooks/useDocumentValidity";
import { useLocale } from "../../hooks/useLocale";
import { usePdfSharing } from "../../hooks/usePdfSharing";
import { snackbarShown } from "../../store/session/sessionSlice";
import { buildDocumentPdf } from "../../utils/pdf/documentPdf";
import IconButton from "../common/IconButton";

const ShareDocumentButton = ({ document }) => {
  const { t } = useLocale();
  const colors = useColors();
  const dispatch = useDispatch();
  const { isReportConfirmed } = useDocumentValidity(document);
  const { sharePdf, isSharing } = usePdfSharing(document.profileId);

  const handleShare = async () => {
    const isShared = await sharePdf((context) =>
      buildDocumentPdf({ document, isReportConfirmed }, context),
    );
    if (!isShared) dispatch(snackbarShown(t("sharing.failed")));
  };

  if (isSharing)
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.onHeader} />;
  return (
    <IconButton
      icon="share-variant-outline"
      label={t("sharing.share")}
      color="onHeader"
      onPress={handleShare}
    />
  );
};

export default ShareDocumentButton;
