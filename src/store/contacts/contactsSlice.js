export const selectPendingContactCount = () => 0;
export default (state = {}) => state;
