export const pushReadStatus = () => async () => {};
export const pullNotifications = () => async () => {};
