import { Directory, File, Paths } from "expo-file-system";

const getRecordDirectory = () => new Directory(Paths.document, "record");
const getStagingDirectory = () => new Directory(Paths.document, "record-staging");
const getDirectories = () => [getRecordDirectory(), getStagingDirectory()];
const getPartialFile = () => new File(Paths.document, "record-partial");

// A move with `overwrite` deletes the target first. After a kill between those two steps, the
// staged file is the only copy, so it counts as the file. Only a complete file is ever staged.
const findCopies = (name) =>
  getDirectories()
    .map((directory) => new File(directory, name))
    .filter((file) => file.exists);

const deleteIfPresent = (entry) => entry.exists && entry.delete();

/** The caller must not overlap writes, which share one partial file. */
export const files = {
  read: async (name) => findCopies(name)[0]?.bytes() ?? null,

  write: async (name, bytes) => {
    getDirectories().forEach((directory) => directory.create({ idempotent: true }));
    const file = getPartialFile();
    try {
      file.write(bytes);
      // On Android, a write that fills the disk can stop early without an error.
      if (file.size !== bytes.length)
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
      await file.move(new File(getStagingDirectory(), name), { overwrite: true });
      await file.move(new File(getRecordDirectory(), name), { overwrite: true });
    } finally {
      // After a write that filled the disk, this returns the space.
      deleteIfPresent(getPartialFile());
    }
  },

  list: async () => {
    const names = getDirectories()
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list().map((file) => file.name));
    return [...new Set(names)];
  },

  remove: async (name) => findCopies(name).forEach((file) => file.delete()),

  clear: async () => [...getDirectories(), getPartialFile()].forEach(deleteIfPresent),
};
