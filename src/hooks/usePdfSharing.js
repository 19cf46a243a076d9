import { useState } from "react";
import { useSelector } from "react-redux";

import { selectLastSyncedAt } from "../store/sync/lastSyncSlice";
import { useLocale } from "./useLocale";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";

/** `sharePdf(buildPdf)` passes `buildPdf` the page's context, and resolves to whether it worked. */
export const usePdfSharing = (profileId) => {
  const { pdfSharing } = useServices();
  const locale = useLocale();
  const profile = useProfile(profileId);
  const syncedAt = useSelector(selectLastSyncedAt);
  const [status, setStatus] = useState("idle");

  const sharePdf = async (buildPdf) => {
    setStatus("sharing");
    try {
      await pdfSharing.sharePdf(buildPdf({ profile, syncedAt, now: new Date(), locale }));
      setStatus("idle");
      return true;
    } catch {
      setStatus("failed");
      return false;
    }
  };

  return { sharePdf, isSharing: status === "sharing", hasFailed: status === "failed" };
};
