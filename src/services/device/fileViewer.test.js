import { viewDocument } from "@react-native-documents/viewer";

import { fileViewer } from "./fileViewer";
import { temporaryFiles } from "./temporaryFiles";

jest.mock("@react-native-documents/viewer", () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: "UNABLE_TO_OPEN_FILE_TYPE" },
  viewDocument: jest.fn(),
}));
jest.mock("./temporaryFiles", () => ({ temporaryFiles: { getFile: jest.fn() } }));

const LETTER = { fileName: "Letter.pdf", contentType: "application/pdf", bytes: Uint8Array.of(1) };

let file;

beforeEach(() => {
  file = { uri: "file:///shared/Letter.pdf", create: jest.fn(), write: jest.fn() };
  temporaryFiles.getFile.mockReturnValue(file);
});

it("shows a temporary copy in the system's viewer", async () => {
  await fileViewer.openFile(LETTER);

  expect(file.write).toHaveBeenCalledWith(LETTER.bytes);
  expect(viewDocument).toHaveBeenCalledWith({ uri: file.uri, mimeType: "application/pdf" });
});

it.each([
  ["UNABLE_TO_OPEN_FILE_TYPE", "no_viewer"],
  ["NULL_PRESENTER", "NULL_PRESENTER"],
])("rejects the viewer's %s with the code %s", async (code, expectedCode) => {
  viewDocument.mockRejectedValueOnce({ code });

  await expect(fileViewer.openFile(LETTER)).rejects.toMatchObject({ code: expectedCode });
});
