import { Directory, File, Paths } from "expo-file-system";

// expo-file-system leaves these unescaped in a URI, and Android then rejects `[`, `]`, `|` and `^`.
const UNSAFE_CHARACTERS = /[/[\]|^]/g;

const getDirectory = () => new Directory(Paths.cache, "shared");
// A PDF stays here if the app is killed before pdfSharing has moved it.
const getPrintDirectory = () => new Directory(Paths.cache, "Print");

/**
 * Unencrypted copies for another app to read. That app may read one long after it was handed
 * over, so they are deleted at launch and at unlink, not at once.
 */
export const temporaryFiles = {
  /** Returns an expo-file-system `File` that does not exist yet. */
  getFile: (fileName) => {
    const directory = new Directory(getDirectory(), String(Date.now()));
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, fileName.replace(UNSAFE_CHARACTERS, "_"));
  },

  clear: async () =>
    [getDirectory(), getPrintDirectory()]
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete()),
};
