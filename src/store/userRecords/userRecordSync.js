export const pushUserRecords = () => async () => {};
export const pullUserRecords = () => async () => {};
