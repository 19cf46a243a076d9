import { Directory, File, Paths } from "expo-file-system";

const getRecordDirectory = () => new Directory(Paths.document, "record");
const getStagingDirectory = () => new Directory(Paths.document, "record-staging");
const getDirectories = () => [getRecordDirectory(), getStagingDirectory()];

// A move with `overwrite` deletes the target first. After a kill between those two steps, the
// staged file is the only copy, so it counts as the file.
const findCopies = (name) =>
  getDirectories()
    .map((directory) => new File(directory, name))
    .filter((file) => file.exists);

export const files = {
  read: async (name) => findCopies(name)[0]?.bytes() ?? null,

  write: async (name, bytes) => {
    getDirectories().forEach((directory) => directory.create({ idempotent: true }));
    const stagedFile = new File(getStagingDirectory(), name);
    stagedFile.create({ overwrite: true });
    stagedFile.write(bytes);
    await stagedFile.move(new File(getRecordDirectory(), name), { overwrite: true });
  },

  list: async () =>
    getDirectories()
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list().map((file) => file.name)),

  remove: async (name) => findCopies(name).forEach((file) => file.delete()),

  clear: async () =>
    getDirectories()
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete()),
};
