export const selectPendingReadCount = () => 0;
export const selectUnreadCount = () => 0;
export default (state = {}) => state;
