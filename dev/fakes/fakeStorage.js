// Fakes of the phone's three stores, each over a Map or an object with the same methods.

const ANDROID_MAX_ROW_LENGTH = 2 * 1024 * 1024;

export const createFakeKeychain = (entries = new Map()) => ({
  entries,
  get: async (name) => entries.get(name) ?? null,
  set: async (name, value) => void entries.set(name, value),
  remove: async (name) => void entries.delete(name),
});

export const createFakeAsyncStorage = (entries = new Map()) => ({
  entries,
  getItem: async (name) => {
    const value = entries.get(name) ?? null;
    if (value?.length > ANDROID_MAX_ROW_LENGTH) throw new Error(`Row "${name}" exceeds 2 MB`);
    return value;
  },
  setItem: async (name, value) => void entries.set(name, value),
  multiSet: async (rows) => rows.forEach(([name, value]) => entries.set(name, value)),
  multiRemove: async (names) => names.forEach((name) => entries.delete(name)),
  getAllKeys: async () => [...entries.keys()],
});

export const createFakeFiles = (entries = new Map()) => ({
  entries,
  read: async (name) => entries.get(name) ?? null,
  write: async (name, bytes) => void entries.set(name, bytes),
  list: async () => [...entries.keys()],
  remove: async (name) => void entries.delete(name),
  clear: async () => entries.clear(),
});
