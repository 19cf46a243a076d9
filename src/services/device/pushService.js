export const createPushService = () => ({});
