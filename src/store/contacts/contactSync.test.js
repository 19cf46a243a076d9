import { createLinkedPhone, syncPhone } from "../../../dev/testing/phone";
import { CONTACTS } from "../../../dev/testing/reportFixtures";
import { contactsChanged, selectContacts } from "./contactsSlice";

const NEW_CONTACTS = { phone: "+359877654321", email: "new@example.org" };

it("pulls a change made on another phone", async () => {
  const phone = await createLinkedPhone({ fixtures: { contacts: CONTACTS } });

  await syncPhone(phone, { contacts: { ...CONTACTS, ...NEW_CONTACTS } });

  expect(selectContacts(phone.store.getState())).toEqual(NEW_CONTACTS);
});

it("does not overwrite a pending edit with a pull", async () => {
  const phone = await createLinkedPhone({ fixtures: { contacts: CONTACTS } });
  phone.store.dispatch(contactsChanged(NEW_CONTACTS));

  await syncPhone(phone, { contacts: CONTACTS, mode: "offline", modeRoute: "PUT /contacts" });

  expect(selectContacts(phone.store.getState())).toEqual(NEW_CONTACTS);
});
