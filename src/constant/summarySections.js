import { getDocumentType } from "./documentTypes";
import { ENTRY_KINDS } from "./personalEntries";

/** The `icon` and `color` of each section of the health summary. */
export const SUMMARY_SECTIONS = {
  allergies: ENTRY_KINDS.allergy,
  medicines: getDocumentType("prescription"),
  conditions: ENTRY_KINDS.condition,
  bloodGroup: ENTRY_KINDS.bloodGroup,
  emergencyContact: ENTRY_KINDS.emergencyContact,
  vaccinations: getDocumentType("vaccination"),
  labValues: getDocumentType("labResult"),
};
