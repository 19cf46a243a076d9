import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { ROUTES } from "../constant/routes";
import { getErrorCode } from "../services/gatewayClient";
import { selectLink } from "../store/link/linkSlice";
import { linkDevice } from "../store/link/linkThunks";
import { useServices } from "./useServices";

/** Sends one pairing payload at a time. `errorCode` is that of the last failed attempt. */
export const useDeviceLinking = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const previousCitizenId = useSelector(selectLink).citizenId;
  const [isLinking, setIsLinking] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  // A ref, because the camera can report one code several times before the next render.
  const isBusyRef = useRef(false);

  const sendPayload = async (payload) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsLinking(true);
    setErrorCode(null);
    try {
      const citizenId = await dispatch(linkDevice(payload));
      haptics.signalSuccess();
      // In every other case the navigator replaces its screens by itself.
      if (citizenId === previousCitizenId) navigation.popTo(ROUTES.tabs);
    } catch (error) {
      haptics.signalError();
      setErrorCode(getErrorCode(error));
      setIsLinking(false);
      isBusyRef.current = false;
    }
  };

  return { sendPayload, isLinking, errorCode, clearError: () => setErrorCode(null) };
};
