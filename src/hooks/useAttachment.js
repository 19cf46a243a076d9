import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import { getErrorCode } from "../services/gatewayClient";
import { hasOfflineCopy, loadAttachment } from "../store/attachments/attachmentThunks";
import { selectIsLocked } from "../store/lock/lockSlice";
import { useServices } from "./useServices";

/** Returns `{ openAttachment, isSaved, progress, errorCode }`. `progress` is null except in a download. */
export const useAttachment = (document, attachment) => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { appState, fileViewer } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const [progress, setProgress] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const isBusyRef = useRef(false);

  useEffect(() => {
    dispatch(hasOfflineCopy(document.profileId, attachment.id)).then(setIsSaved);
  }, [dispatch, document.profileId, attachment.id]);

  // A slow download must not open a viewer over another screen, another app or the lock.
  const isScreenVisible = () =>
    navigation.isFocused() &&
    appState.getStatus() === "active" &&
    !selectIsLocked(store.getState());

  const loadFile = async () => {
    let isLoading = true;
    // axios throttles progress events, so one can arrive after a download has failed.
    const onProgress = (fraction) => isLoading && setProgress(fraction);
    try {
      return await dispatch(loadAttachment({ document, attachment, onProgress }));
    } finally {
      isLoading = false;
      setProgress(null);
    }
  };

  const openAttachment = async () => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setErrorCode(null);
    try {
      const { bytes, isSaved: wasSaved } = await loadFile();
      setIsSaved(wasSaved);
      if (!wasSaved) setErrorCode("not_saved");
      const { fileName, contentType } = attachment;
      if (isScreenVisible()) await fileViewer.openFile({ fileName, contentType, bytes });
    } catch (error) {
      setErrorCode(error.code === "no_viewer" ? error.code : getErrorCode(error));
    } finally {
      isBusyRef.current = false;
    }
  };

  return { openAttachment, isSaved, progress, errorCode };
};
