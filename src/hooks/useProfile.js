import { useSelector } from "react-redux";

import { selectProfile } from "../store/profiles/profilesSlice";

/** Returns undefined once the record system no longer lists the profile. */
export const useProfile = (profileId) => useSelector((state) => selectProfile(state, profileId));
