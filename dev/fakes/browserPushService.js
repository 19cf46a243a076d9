import { createUpdateSocket } from "../../src/services/updateSocket";
import { createFakePushService } from "./fakePushService";

/** The real socket, and a fake of the phone's notifications and background task. */
export const createBrowserPushService = ({ config, gateway }) => ({
  ...createFakePushService(),
  ...createUpdateSocket({ config, gateway }),
});
