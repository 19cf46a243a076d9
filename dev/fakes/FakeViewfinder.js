import axios from "axios";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../src/components/common/AppText";
import Chip from "../../src/components/common/Chip";
import WrapRow from "../../src/components/common/WrapRow";
import { SPACING } from "../../src/constant/theme";

const recordSystem = axios.create({
  baseURL: `${process.env.EXPO_PUBLIC_FAKE_RECORD_SYSTEM_URL}/api`,
});

/** A fake of the camera: each chip "scans" a code from the fake record system. */
const FakeViewfinder = ({ onScan }) => {
  const [citizens, setCitizens] = useState([]);

  useEffect(() => {
    // Offline, the list stays empty.
    recordSystem.get("/citizens").then(
      ({ data }) => setCitizens(data.items),
      () => {},
    );
  }, []);

  const scanCode = async (citizenId, state) => {
    const { data } = await recordSystem.post(`/citizens/${citizenId}/pairing-codes`, null, {
      params: { state },
    });
    onScan(data.payload);
  };

  return (
    <View testID="fake-scanner" style={styles.panel}>
      <AppText variant="caption" color="onHeader" isCentered>
        Fake scanner (development only)
      </AppText>
      <WrapRow style={styles.chips}>
        {citizens.map(({ citizenId, displayName }) => (
          <Chip
            key={citizenId}
            role="button"
            title={displayName}
            onPress={() => scanCode(citizenId, "fresh")}
          />
        ))}
        <Chip
          role="button"
          title="Used code"
          onPress={() => scanCode(citizens[0].citizenId, "used")}
        />
        <Chip
          role="button"
          title="Expired code"
          onPress={() => scanCode(citizens[0].citizenId, "expired")}
        />
        <Chip role="button" title="Other QR code" onPress={() => onScan("https://example.org")} />
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { position: "absolute", left: SPACING.sm, right: SPACING.sm, bottom: 180 },
  chips: { justifyContent: "center", rowGap: 0 },
});

export default FakeViewfinder;
