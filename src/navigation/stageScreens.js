import { ROUTES } from "../constant/routes";
import ContactDetailsScreen from "../screens/contacts/ContactDetailsScreen";
import CertificateScreen from "../screens/documents/CertificateScreen";
import DocumentScreen from "../screens/documents/DocumentScreen";
import DocumentListScreen from "../screens/documents/DocumentListScreen";
import LibraryScreen from "../screens/library/LibraryScreen";
import LibraryCategoryScreen from "../screens/library/LibraryCategoryScreen";
import TopicScreen from "../screens/library/TopicScreen";
import EnterCodeScreen from "../screens/link/EnterCodeScreen";
import QrLinkScreen from "../screens/link/QrLinkScreen";
import WelcomeScreen from "../screens/link/WelcomeScreen";
import BiometricsOfferScreen from "../screens/lock/BiometricsOfferScreen";
import SetPinScreen from "../screens/lock/SetPinScreen";
import NoteFormScreen from "../screens/notes/NoteFormScreen";
import NotesScreen from "../screens/notes/NotesScreen";
import EntryFormScreen from "../screens/personalRecord/EntryFormScreen";
import PersonalRecordScreen from "../screens/personalRecord/PersonalRecordScreen";
import ReportScreen from "../screens/reports/ReportScreen";
import ReportFormScreen from "../screens/reports/ReportFormScreen";
import ReportsScreen from "../screens/reports/ReportsScreen";
import AboutScreen from "../screens/settings/AboutScreen";
import ChangePinScreen from "../screens/settings/ChangePinScreen";
import LanguageScreen from "../screens/settings/LanguageScreen";
import LinkedChildrenScreen from "../screens/settings/LinkedChildrenScreen";
import HealthSummaryScreen from "../screens/summary/HealthSummaryScreen";
import ShareSummaryScreen from "../screens/summary/ShareSummaryScreen";
import TrendScreen from "../screens/trends/TrendScreen";
import MainTabs from "./MainTabs";

const PUBLIC_SCREENS = {
  [ROUTES.qrLink]: QrLinkScreen,
  [ROUTES.enterCode]: EnterCodeScreen,
  [ROUTES.library]: LibraryScreen,
  [ROUTES.libraryCategory]: LibraryCategoryScreen,
  [ROUTES.topic]: TopicScreen,
  [ROUTES.language]: LanguageScreen,
};

/** The screens that exist at each stage of linking. A stage opens on its first screen. */
export const SCREENS_BY_STAGE = {
  unlinked: { [ROUTES.welcome]: WelcomeScreen, ...PUBLIC_SCREENS },
  choosingPin: { [ROUTES.setPin]: SetPinScreen },
  offeringBiometrics: { [ROUTES.biometricsOffer]: BiometricsOfferScreen },
  linked: {
    [ROUTES.tabs]: MainTabs,
    [ROUTES.documentList]: DocumentListScreen,
    [ROUTES.document]: DocumentScreen,
    [ROUTES.certificate]: CertificateScreen,
    [ROUTES.trend]: TrendScreen,
    [ROUTES.healthSummary]: HealthSummaryScreen,
    [ROUTES.shareSummary]: ShareSummaryScreen,
    [ROUTES.personalRecord]: PersonalRecordScreen,
    [ROUTES.entryForm]: EntryFormScreen,
    [ROUTES.notes]: NotesScreen,
    [ROUTES.noteForm]: NoteFormScreen,
    [ROUTES.contactDetails]: ContactDetailsScreen,
    [ROUTES.reportForm]: ReportFormScreen,
    [ROUTES.reports]: ReportsScreen,
    [ROUTES.report]: ReportScreen,
    [ROUTES.changePin]: ChangePinScreen,
    [ROUTES.linkedChildren]: LinkedChildrenScreen,
    [ROUTES.about]: AboutScreen,
    ...PUBLIC_SCREENS,
  },
};
