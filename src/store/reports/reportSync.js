import { fetchReports, postReport } from "../../services/reportService";
import { selectContactsStatus } from "../contacts/contactsSlice";
import { selectReports } from "./reportSelectors";
import { reportAccepted, reportRejected, reportsReceived } from "./reportsSlice";

const pushReport =
  (report) =>
  async (dispatch, getState, { gateway }) => {
    // The gateway fills in the contacts that it holds, which must be those that the form showed.
    const contactsStatus = selectContactsStatus(getState());
    if (contactsStatus === "pending") return;
    if (contactsStatus === "rejected") {
      dispatch(reportRejected({ id: report.id, errorCode: "contacts_required" }));
      return;
    }

    try {
      dispatch(reportAccepted(await postReport(gateway, report)));
    } catch (error) {
      if (!error.isPermanent) throw error;
      dispatch(reportRejected({ id: report.id, errorCode: error.code }));
    }
  };

export const pushReports =
  () =>
  async (dispatch, getState, { persistence }) => {
    const queuedReports = selectReports(getState()).filter(({ status }) => status === "queued");
    if (queuedReports.length === 0) return;
    // A report's id is on disk before it is sent, so that a repeat after a crash has the same id.
    await persistence.flush();
    for (const report of queuedReports.reverse()) await dispatch(pushReport(report));
  };

export const pullReports =
  () =>
  async (dispatch, getState, { gateway }) => {
    dispatch(reportsReceived(await fetchReports(gateway)));
  };
