import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import { setPin } from "../../store/lock/pinThunks";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../utils/lockRules";
import Button from "../common/Button";
import PinPad from "./PinPad";
import PinPrompt from "./PinPrompt";

/** Asks for a new PIN twice, and stores it. */
const PinChooser = ({ title, onSaved }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [digits, setDigits] = useState("");
  const [firstEntry, setFirstEntry] = useState(null);
  const [errorKey, setErrorKey] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  const restartEntry = (key) => {
    haptics.signalError();
    setErrorKey(key);
    setFirstEntry(null);
    setDigits("");
    setIsSaving(false);
  };

  const handleDigit = (digit) => {
    setErrorKey(null);
    setDigits((current) => (current + digit).slice(0, MAX_PIN_LENGTH));
  };

  const handleContinue = () => {
    if (firstEntry === null) {
      setFirstEntry(digits);
      setDigits("");
    } else if (digits === firstEntry) {
      setIsSaving(true);
      dispatch(setPin(digits)).then(onSaved, () => restartEntry("lock.saveFailed"));
    } else {
      restartEntry("lock.confirm.mismatch");
    }
  };

  return (
    <View style={styles.chooser}>
      <PinPrompt
        title={firstEntry ? t("lock.confirm.title") : title}
        hint={t(firstEntry ? "lock.confirm.body" : "lock.choose.body")}
        error={errorKey && t(errorKey)}
        digitCount={digits.length}
        dotCount={Math.max(digits.length, firstEntry?.length ?? MIN_PIN_LENGTH)}
      />
      <PinPad onDigit={handleDigit} onDelete={() => setDigits(digits.slice(0, -1))} />
      <Button
        title={t("common.continue")}
        disabled={digits.length < MIN_PIN_LENGTH}
        isLoading={isSaving}
        onPress={handleContinue}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chooser: { gap: SPACING.md },
  button: { marginTop: SPACING.sm },
});

export default PinChooser;
