import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { pdfSharing } from "./pdfSharing";

const PRINTED_URI = "file:///cache/Print/random.pdf";
const PDF = { html: "<p>Text</p>", fileName: "Summary.pdf", title: "Summary" };
const mockMove = jest.fn();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.move = (destination) => mockMove(uri, destination.uri);
    }
  },
}));
jest.mock("./temporaryFiles", () => ({
  temporaryFiles: { getFile: (fileName) => ({ uri: `file:///cache/shared/${fileName}` }) },
}));

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: PRINTED_URI });
});

it("prints on A4", async () => {
  await pdfSharing.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: PDF.html, width: 595, height: 842 }),
  );
});

it("shares the PDF from the directory that an unlink erases", async () => {
  await pdfSharing.sharePdf(PDF);

  const sharedUri = "file:///cache/shared/Summary.pdf";
  expect(mockMove).toHaveBeenCalledWith(PRINTED_URI, sharedUri);
  expect(shareAsync).toHaveBeenCalledWith(sharedUri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: "Summary",
  });
});

it("shares nothing if the move fails", async () => {
  mockMove.mockRejectedValueOnce(new Error("Disk full"));

  await expect(pdfSharing.sharePdf(PDF)).rejects.toThrow("Disk full");
  expect(shareAsync).not.toHaveBeenCalled();
});
