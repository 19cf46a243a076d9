import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { getAgeInMonths } from "../../utils/dates";
import { joinParts } from "../../utils/text";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import IconButton from "../common/IconButton";
import Logo from "../common/Logo";
import ProfileSwitcher from "./ProfileSwitcher";

const AVATAR_SIZE = 48;

const getGreeting = (t) => {
  const hour = new Date().getHours();
  if (hour >= 4 && hour < 12) return t("home.greeting.morning");
  return t(hour >= 12 && hour < 18 ? "home.greeting.afternoon" : "home.greeting.evening");
};

const describeChild = ({ birthDate }, t) => {
  const monthCount = getAgeInMonths(birthDate);
  const age =
    monthCount < 24
      ? t("home.months", { count: monthCount })
      : t("home.years", { count: Math.floor(monthCount / 12) });
  return joinParts(t("home.childRecord"), age);
};

/** `profile` is undefined until the first sync has listed the profiles. */
const HomeHeader = ({ profile }) => {
  const { t } = useLocale();
  const colors = useColors();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;

  return (
    <View
      style={[
        styles.header,
        { paddingTop, backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View style={styles.identity}>
        {profile ? (
          <Avatar name={profile.displayName} size={AVATAR_SIZE} />
        ) : (
          <Logo size={AVATAR_SIZE} />
        )}
        <View style={styles.names}>
          {profile && (
            <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.4}>
              {profile.relation === "child" ? describeChild(profile, t) : getGreeting(t)}
            </AppText>
          )}
          <AppText role="heading" aria-level={1} variant="heading" maxFontSizeMultiplier={1.4}>
            {profile?.displayName ?? t("common.appName")}
          </AppText>
        </View>
        <IconButton
          icon="magnify"
          label={t("home.search")}
          onPress={() => navigation.navigate(ROUTES.timeline, { searchRequestTime: Date.now() })}
        />
      </View>
      <ProfileSwitcher />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
  },
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginRight: -SPACING.sm,
  },
  names: { flex: 1 },
});

export default HomeHeader;
