export const ROUTES = {
  welcome: "Welcome",
  qrLink: "QrLink",
  enterCode: "EnterCode",
  setPin: "SetPin",
  biometricsOffer: "BiometricsOffer",

  tabs: "Tabs",
  home: "Home",
  timeline: "Timeline",
  libraryTab: "LibraryTab",
  notifications: "Notifications",
  settings: "Settings",

  documentList: "DocumentList",
  document: "Document",
  certificate: "Certificate",
  trend: "Trend",
  healthSummary: "HealthSummary",
  shareSummary: "ShareSummary",

  personalRecord: "PersonalRecord",
  entryForm: "EntryForm",
  notes: "Notes",
  noteForm: "NoteForm",

  contactDetails: "ContactDetails",
  reportForm: "ReportForm",
  reports: "Reports",
  report: "Report",

  library: "Library",
  libraryCategory: "LibraryCategory",
  topic: "Topic",

  language: "Language",
  changePin: "ChangePin",
  linkedChildren: "LinkedChildren",
  about: "About",
};
