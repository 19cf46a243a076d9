import { fetchProfiles } from "../../services/profileService";
import { profilesReceived } from "./profilesSlice";

export const pullProfiles =
  () =>
  async (dispatch, getState, { gateway, storage }) => {
    const { items } = await fetchProfiles(gateway);
    dispatch(profilesReceived(items));
    await storage.retainProfiles(items.map(({ id }) => id));
  };
