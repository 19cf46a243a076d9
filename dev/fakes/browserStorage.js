/** The part of Map that the storage fakes use, over localStorage keys that start with `prefix`. */
export const createLocalStorageMap = (prefix) => ({
  get: (name) => localStorage.getItem(prefix + name),
  set: (name, value) => localStorage.setItem(prefix + name, value),
  delete: (name) => localStorage.removeItem(prefix + name),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
});

const openDatabase = () => {
  const request = indexedDB.open("anamna");
  request.onupgradeneeded = () => request.result.createObjectStore("files");
  return waitForResult(request);
};

const waitForResult = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Files in IndexedDB, because a large record exceeds localStorage's quota. */
export const createBrowserFiles = () => {
  const database = openDatabase();
  const runRequest = async (createRequest) =>
    waitForResult(
      createRequest((await database).transaction("files", "readwrite").objectStore("files")),
    );
  return {
    read: async (name) => (await runRequest((store) => store.get(name))) ?? null,
    write: (name, bytes) => runRequest((store) => store.put(bytes, name)),
    list: () => runRequest((store) => store.getAllKeys()),
    remove: (name) => runRequest((store) => store.delete(name)),
    clear: () => runRequest((store) => store.clear()),
  };
};
