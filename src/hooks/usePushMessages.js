export const usePushMessages = () => {};
