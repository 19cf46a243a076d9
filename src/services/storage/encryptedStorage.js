import PQueue from "p-queue";

import { createStateRows } from "./stateRows";

export const SECRETS = { storageKey: "storageKey", credential: "credential", pin: "pin" };

/**
 * Everything that the app keeps on the phone. All operations run in one queue, so each reports
 * its own failure, and an erase follows every write that was requested before it.
 */
export const createEncryptedStorage = ({ keychain, asyncStorage, files, cipher }) => {
  const queue = new PQueue({ concurrency: 1 });
  const stateRows = createStateRows({ asyncStorage, cipher });
  let key = null;

  const enqueue =
    (operation) =>
    (...parameters) =>
      queue.add(() => operation(...parameters));

  const requireKey = async () => {
    if (!key) throw new Error("The storage is not open");
    return key;
  };

  // Hashed, because an id may be a national identifier, or hold characters that a path cannot.
  const getFileName = async (profileId, name) =>
    `${await cipher.hashText(profileId)}-${await cipher.hashText(name)}`;

  const removeFiles = async (shouldRemove) => {
    for (const fileName of (await files.list()).filter(shouldRemove)) {
      await files.remove(fileName);
    }
  };

  // The key goes first: if the app is killed after that, the next launch completes the erase.
  const erase = async () => {
    key = null;
    for (const name of Object.values(SECRETS)) await keychain.remove(name);
    await stateRows.clear();
    await files.clear();
    const newKey = await cipher.generateKey();
    await keychain.set(SECRETS.storageKey, newKey);
    key = newKey;
  };

  /** Returns the stored state. If a read fails, this throws and nothing is erased or written. */
  const open = async () => {
    const storedKey = await keychain.get(SECRETS.storageKey);
    // A reinstall leaves a key with no rows, and a restored backup leaves rows with no key.
    if (!storedKey || !(await stateRows.hasValues())) {
      await erase();
      return {};
    }
    const values = await stateRows.readValues(storedKey);
    key = storedKey;
    return values;
  };

  return {
    open: enqueue(open),
    erase: enqueue(erase),
    writeState: enqueue(async (values) => stateRows.writeValues(await requireKey(), values)),

    readSecret: enqueue((name) => keychain.get(name)),
    writeSecret: enqueue((name, value) => keychain.set(name, value)),

    hasProfileFile: enqueue(async (profileId, name) =>
      (await files.list()).includes(await getFileName(profileId, name)),
    ),

    /** Returns the file's bytes, or null if it is missing or corrupt. */
    readProfileFile: enqueue(async (profileId, name) => {
      const ciphertext = await files.read(await getFileName(profileId, name));
      return ciphertext && cipher.decrypt(await requireKey(), ciphertext).catch(() => null);
    }),

    writeProfileFile: enqueue(async (profileId, name, bytes) => {
      const ciphertext = await cipher.encrypt(await requireKey(), bytes, "bytes");
      await files.write(await getFileName(profileId, name), ciphertext);
    }),

    /** Deletes the profile's files that are not in `names`. */
    retainProfileFiles: enqueue(async (profileId, names) => {
      const prefix = await cipher.hashText(profileId);
      const retained = await Promise.all(names.map((name) => getFileName(profileId, name)));
      await removeFiles((fileName) => fileName.startsWith(prefix) && !retained.includes(fileName));
    }),

    /** Deletes the files of every profile that is not in `profileIds`. */
    retainProfiles: enqueue(async (profileIds) => {
      const prefixes = await Promise.all(profileIds.map(cipher.hashText));
      await removeFiles((fileName) => !prefixes.some((prefix) => fileName.startsWith(prefix)));
    }),
  };
};
