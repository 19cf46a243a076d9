import { Platform } from "react-native";
import * as Keychain from "react-native-keychain";

const getOptions = (name) => ({ service: `org.anamna.${name}` });
const getStagedName = (name) => `${name}.staged`;

const readEntry = async (name) => {
  const entry = await Keychain.getGenericPassword(getOptions(name));
  return entry ? entry.password : null;
};

const writeEntry = async (name, value) => {
  const result = await Keychain.setGenericPassword(name, value, {
    ...getOptions(name),
    // Readable by background sync, and never restored to another phone.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keychain did not store "${name}"`);
};

const removeEntry = (name) => Keychain.resetGenericPassword(getOptions(name));

/**
 * On iOS the library replaces an entry by deleting it and adding another. A kill in between would
 * lose the PIN and leave the record unlocked, so a staged copy covers that interval.
 */
export const keychain = {
  get: async (name) => (await readEntry(name)) ?? readEntry(getStagedName(name)),

  set: async (name, value) => {
    if (Platform.OS === "ios" && (await Keychain.hasGenericPassword(getOptions(name)))) {
      await writeEntry(getStagedName(name), value);
    }
    await writeEntry(name, value);
    await removeEntry(getStagedName(name));
  },

  remove: async (name) => {
    await removeEntry(getStagedName(name));
    await removeEntry(name);
  },
};
