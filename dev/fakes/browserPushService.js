export const createBrowserPushService = () => ({});
