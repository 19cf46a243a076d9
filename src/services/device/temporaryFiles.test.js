import { File, Paths } from "expo-file-system";

import { temporaryFiles } from "./temporaryFiles";

afterEach(() => temporaryFiles.clear());

it("returns a new file of the given name in the cache, which no backup includes", () => {
  const file = temporaryFiles.getFile("result.pdf");

  expect(file).toMatchObject({ name: "result.pdf", exists: false });
  expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
});

it.each([
  ["Епикриза №2 (50%).pdf", "Епикриза №2 (50%).pdf"],
  ["Scan [1] a|b^c.pdf", "Scan _1_ a_b_c.pdf"],
  ["../letter.pdf", ".._letter.pdf"],
])("stores %j as %j", (fileName, expectedName) => {
  expect(temporaryFiles.getFile(fileName).name).toBe(expectedName);
});

it("clears a PDF that expo-print left behind", async () => {
  const printedFile = new File(Paths.cache, "Print", "random.pdf");
  printedFile.create({ intermediates: true });

  await temporaryFiles.clear();

  expect(printedFile.exists).toBe(false);
});

it("clears its files", async () => {
  const file = temporaryFiles.getFile("result.pdf");
  file.write("text");

  await temporaryFiles.clear();

  expect(file.exists).toBe(false);
});

it("leaves the rest of the cache", async () => {
  const otherFile = new File(Paths.cache, "font.ttf");
  otherFile.write("text");

  await temporaryFiles.clear();

  expect(otherFile.exists).toBe(true);
});
