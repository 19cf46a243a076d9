import { useDispatch, useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectCurrentProfile, selectProfiles } from "../../store/profiles/profilesSlice";
import { profileSelected } from "../../store/session/sessionSlice";
import { getFirstName } from "../../utils/text";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

const ProfileSwitcher = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const currentProfile = useSelector(selectCurrentProfile);

  if (profiles.length < 2) return null;
  return (
    <ChipRow label={t("home.whoseRecord")}>
      {profiles.map(({ id, relation, displayName }) => (
        <Chip
          key={id}
          title={relation === "self" ? t("home.me") : getFirstName(displayName)}
          icon={relation === "self" ? "account" : "human-child"}
          isSelected={id === currentProfile.id}
          onPress={() => dispatch(profileSelected(id))}
        />
      ))}
    </ChipRow>
  );
};

export default ProfileSwitcher;
