import { File, Paths } from "expo-file-system";

import { files } from "./files";

// expo-file-system's own Jest mock is an in-memory file system.
const { move, write } = File.prototype;

const OLD_BYTES = Uint8Array.of(1, 1, 1, 1);
const NEW_BYTES = Uint8Array.of(2, 2, 2, 2);

const listStoredFiles = (directory = Paths.document) =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry : listStoredFiles(entry)));

/** Writes until the given step of the nth move. Nothing runs after it, as after a kill. */
const writeUntilKilled = (name, bytes, { moveNumber, isTargetDeleted }) =>
  new Promise((resolve) => {
    const spy = jest.spyOn(File.prototype, "move");
    spy.mockImplementation(async function (target, options) {
      if (spy.mock.calls.length < moveNumber) return move.call(this, target, options);
      if (isTargetDeleted && target.exists) target.delete();
      spy.mockRestore();
      resolve();
      return new Promise(() => {});
    });
    files.write(name, bytes);
  });

const BEFORE_STAGING = { moveNumber: 1, isTargetDeleted: false };
const AFTER_STAGING = { moveNumber: 2, isTargetDeleted: false };
const AFTER_DELETING = { moveNumber: 2, isTargetDeleted: true };
const KILL_POINTS = [
  ["before staging", BEFORE_STAGING, OLD_BYTES],
  ["after staging", AFTER_STAGING, OLD_BYTES],
  ["after the old file is deleted", AFTER_DELETING, NEW_BYTES],
];

afterEach(() => files.clear());

it("reads null for a missing file", async () => {
  expect(await files.read("a")).toBeNull();
});

it("lists nothing before the first write", async () => {
  expect(await files.list()).toEqual([]);
});

it("replaces a file", async () => {
  await files.write("a", OLD_BYTES);

  await files.write("a", NEW_BYTES);

  expect(await files.read("a")).toEqual(NEW_BYTES);
  expect(listStoredFiles()).toHaveLength(1);
});

it("removes only the named file", async () => {
  await files.write("a", OLD_BYTES);
  await files.write("b", OLD_BYTES);

  await files.remove("a");

  expect(await files.list()).toEqual(["b"]);
});

it("does not list a new file whose write was killed before staging", async () => {
  await writeUntilKilled("a", NEW_BYTES, BEFORE_STAGING);

  expect(await files.list()).toEqual([]);
});

describe.each(KILL_POINTS)("after a kill %s", (description, killPoint, expectedBytes) => {
  beforeEach(async () => {
    await files.write("a", OLD_BYTES);
    await writeUntilKilled("a", NEW_BYTES, killPoint);
  });

  it("reads a complete version", async () => {
    expect(await files.read("a")).toEqual(expectedBytes);
  });

  it("lists the file once", async () => {
    expect(await files.list()).toEqual(["a"]);
  });

  it("writes the file again", async () => {
    await files.write("a", Uint8Array.of(3));

    expect(await files.read("a")).toEqual(Uint8Array.of(3));
  });

  it("removes every readable copy", async () => {
    await files.remove("a");

    expect(await files.read("a")).toBeNull();
  });

  it("clears everything", async () => {
    await files.clear();

    expect(listStoredFiles()).toEqual([]);
  });
});

describe("when the disk fills during a write", () => {
  beforeEach(async () => {
    await files.write("a", OLD_BYTES);
    jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
      write.call(this, bytes.slice(0, 2));
    });
  });

  it("rejects", async () => {
    await expect(files.write("a", NEW_BYTES)).rejects.toThrow("Wrote 2 of 4 bytes");
  });

  it("leaves the old file and nothing else", async () => {
    await files.write("a", NEW_BYTES).catch(() => {});

    expect(listStoredFiles().map((file) => file.bytesSync())).toEqual([OLD_BYTES]);
  });
});
