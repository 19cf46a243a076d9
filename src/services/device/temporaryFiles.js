import { Directory, File, Paths } from "expo-file-system";

const getDirectory = () => new Directory(Paths.cache, "shared");

/**
 * Unencrypted copies for another app to read. That app may read one long after it was handed
 * over, so they are deleted at launch and at unlink, not at once.
 */
export const temporaryFiles = {
  /** Returns an expo-file-system `File` that does not exist yet. */
  getFile: (fileName) => {
    const directory = new Directory(getDirectory(), String(Date.now()));
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, fileName);
  },

  clear: async () => {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
