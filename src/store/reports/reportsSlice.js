export const selectQueuedReportCount = () => 0;
export const selectUnsentReportCount = () => 0;
export default (state = {}) => state;
