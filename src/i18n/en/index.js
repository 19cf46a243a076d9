import analytes from "./analytes.json";
import attachments from "./attachments.json";
import comingUp from "./comingUp.json";
import common from "./common.json";
import contacts from "./contacts.json";
import documents from "./documents.json";
import home from "./home.json";
import library from "./library.json";
import link from "./link.json";
import lock from "./lock.json";
import notes from "./notes.json";
import notifications from "./notifications.json";
import personalRecord from "./personalRecord.json";
import reports from "./reports.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import summary from "./summary.json";
import sync from "./sync.json";
import timeline from "./timeline.json";
import trends from "./trends.json";

export default {
  analytes,
  attachments,
  comingUp,
  common,
  contacts,
  documents,
  home,
  library,
  link,
  lock,
  notes,
  notifications,
  personalRecord,
  reports,
  settings,
  sharing,
  summary,
  sync,
  timeline,
  trends,
};
