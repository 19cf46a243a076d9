import * as Keychain from "react-native-keychain";

const getOptions = (name) => ({ service: `org.anamna.${name}` });

export const keychain = {
  get: async (name) => {
    const entry = await Keychain.getGenericPassword(getOptions(name));
    return entry ? entry.password : null;
  },

  set: async (name, value) => {
    const result = await Keychain.setGenericPassword(name, value, {
      ...getOptions(name),
      // Readable by background sync, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store "${name}"`);
  },

  remove: (name) => Keychain.resetGenericPassword(getOptions(name)),
};
