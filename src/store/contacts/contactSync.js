export const pushContacts = () => async () => {};
export const pullContacts = () => async () => {};
