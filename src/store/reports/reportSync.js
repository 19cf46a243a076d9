export const pushReports = () => async () => {};
export const pullReports = () => async () => {};
