export const selectPendingUserRecordCount = () => 0;
export const selectUnsyncedUserRecordCount = () => 0;
export default (state = {}) => state;
