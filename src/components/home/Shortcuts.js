import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import NotesShortcut from "../notes/NotesShortcut";
import NotificationsShortcut from "../notifications/NotificationsShortcut";
import PersonalRecordShortcut from "../personalRecord/PersonalRecordShortcut";
import ReportsShortcut from "../reports/ReportsShortcut";
import SummaryShortcut from "../summary/SummaryShortcut";

const Shortcuts = ({ profileId }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Section title={t("home.shortcuts")}>
      <RowGroup>
        <SummaryShortcut profileId={profileId} />
        <PersonalRecordShortcut profileId={profileId} />
        <NotesShortcut profileId={profileId} />
        <ReportsShortcut />
        <NotificationsShortcut />
        <ListRow
          title={t("home.library.title")}
          subtitle={t("home.library.subtitle")}
          leading={<IconCircle icon="book-open-page-variant-outline" />}
          onPress={() => navigation.navigate(ROUTES.libraryTab)}
        />
      </RowGroup>
    </Section>
  );
};

export default Shortcuts;
