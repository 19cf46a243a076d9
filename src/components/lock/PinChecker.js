import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { useRemainingLockout } from "../../hooks/useRemainingLockout";
import { useServices } from "../../hooks/useServices";
import { selectPin } from "../../store/lock/lockSlice";
import { verifyPin } from "../../store/lock/pinThunks";
import { ALLOWED_FAILURE_COUNT, formatCountdown } from "../../utils/lockRules";
import PinPad from "./PinPad";
import PinPrompt from "./PinPrompt";

/** Asks for the stored PIN, and checks it as soon as its last digit is entered. */
const PinChecker = ({ title, onVerified, cornerButton }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const pin = useSelector(selectPin);
  const lockoutMs = useRemainingLockout(pin);
  const [digits, setDigits] = useState("");
  const [failure, setFailure] = useState(null);

  const checkPin = async (enteredPin) => {
    const result = await dispatch(verifyPin(enteredPin)).then(
      (isCorrect) => (isCorrect ? "correct" : "wrong"),
      () => "unchecked",
    );
    if (result === "correct") {
      onVerified();
      return;
    }
    haptics.signalError();
    setFailure(result);
    setDigits("");
  };

  const handleDigit = (digit) => {
    if (digits.length === pin.length) return;
    setFailure(null);
    setDigits(digits + digit);
    if (digits.length + 1 === pin.length) checkPin(digits + digit);
  };

  const handleDelete = () => digits.length < pin.length && setDigits(digits.slice(0, -1));

  const getError = () => {
    const remainingCount = ALLOWED_FAILURE_COUNT - pin.failureCount;
    if (lockoutMs > 0) return t("lock.lockedOut");
    if (failure === "unchecked") return t("lock.checkFailed");
    return failure && remainingCount > 0 ? t("lock.wrong", { count: remainingCount }) : null;
  };

  return (
    <View style={styles.checker}>
      <PinPrompt
        title={title}
        error={getError()}
        errorDetail={lockoutMs > 0 && t("lock.retryIn", { time: formatCountdown(lockoutMs) })}
        digitCount={digits.length}
        dotCount={pin.length}
      />
      <PinPad
        disabled={lockoutMs > 0}
        onDigit={handleDigit}
        onDelete={handleDelete}
        cornerButton={cornerButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  checker: { gap: SPACING.sm },
});

export default PinChecker;
