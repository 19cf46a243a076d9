import { decodeJson, encodeJson } from "./json";

const STORAGE_FORMAT_VERSION = 1;
const MANIFEST_ROW = "manifest";
// Android fails to read an AsyncStorage row of more than about 2 MB.
const CHUNK_LENGTH = 1_000_000;

/**
 * Stores named values in AsyncStorage, encrypted and split into chunks. A write adds new chunks
 * and then replaces the one manifest row that lists them, so a kill leaves the old values or the
 * new ones, never a mixture.
 */
export const createStateRows = ({ asyncStorage, cipher }) => {
  const readManifest = async () => JSON.parse(await asyncStorage.getItem(MANIFEST_ROW));

  const readValue = async (key, rowNames) => {
    const chunks = await Promise.all(rowNames.map((rowName) => asyncStorage.getItem(rowName)));
    return decodeJson(await cipher.decrypt(key, chunks.join("")));
  };

  const writeValue = async (key, rowPrefix, value) => {
    const ciphertext = await cipher.encrypt(key, encodeJson(value), "base64");
    const rows = [];
    for (let offset = 0; offset < ciphertext.length; offset += CHUNK_LENGTH) {
      rows.push([`${rowPrefix}/${rows.length}`, ciphertext.slice(offset, offset + CHUNK_LENGTH)]);
    }
    await asyncStorage.multiSet(rows);
    return rows.map(([rowName]) => rowName);
  };

  const removeUnlistedRows = async (manifest) => {
    const listedRows = new Set([MANIFEST_ROW, ...Object.values(manifest.rowNames).flat()]);
    const unlistedRows = (await asyncStorage.getAllKeys()).filter((name) => !listedRows.has(name));
    if (unlistedRows.length > 0) await asyncStorage.multiRemove(unlistedRows);
  };

  return {
    hasValues: async () => (await readManifest()) !== null,

    readValues: async (key) => {
      const { version, rowNames } = await readManifest();
      if (version !== STORAGE_FORMAT_VERSION) {
        throw new Error(`Stored format version ${version} is not ${STORAGE_FORMAT_VERSION}`);
      }
      const values = {};
      for (const [name, names] of Object.entries(rowNames)) {
        values[name] = await readValue(key, names);
      }
      return values;
    },

    writeValues: async (key, values) => {
      const previous = (await readManifest()) ?? { generation: 0, rowNames: {} };
      const generation = previous.generation + 1;
      const rowNames = { ...previous.rowNames };
      for (const [name, value] of Object.entries(values)) {
        rowNames[name] = await writeValue(key, `${name}/${generation}`, value);
      }
      const manifest = { version: STORAGE_FORMAT_VERSION, generation, rowNames };
      await asyncStorage.setItem(MANIFEST_ROW, JSON.stringify(manifest));
      // The values are stored by now, and the next write removes whatever this call leaves.
      await removeUnlistedRows(manifest).catch(() => {});
    },

    clear: async () => {
      const rowNames = await asyncStorage.getAllKeys();
      if (rowNames.length > 0) await asyncStorage.multiRemove(rowNames);
    },
  };
};
