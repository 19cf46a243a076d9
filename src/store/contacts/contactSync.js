import { deleteContacts, fetchContacts, putContacts } from "../../services/contactService";
import {
  contactsPushed,
  contactsReceived,
  selectContacts,
  selectContactsStatus,
} from "./contactsSlice";

export const pushContacts =
  () =>
  async (dispatch, getState, { gateway, persistence }) => {
    if (selectContactsStatus(getState()) !== "pending") return;
    const contacts = selectContacts(getState());
    await persistence.flush();

    let isRejected = false;
    try {
      await (contacts ? putContacts(gateway, contacts) : deleteContacts(gateway));
    } catch (error) {
      if (!error.isPermanent) throw error;
      isRejected = true;
    }
    // An edit made during the request stays pending.
    if (selectContacts(getState()) === contacts) dispatch(contactsPushed({ isRejected }));
  };

export const pullContacts =
  () =>
  async (dispatch, getState, { gateway }) => {
    dispatch(contactsReceived(await fetchContacts(gateway)));
  };
