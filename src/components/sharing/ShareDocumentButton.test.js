import { screen } from "@testing-library/react-native";

import { openDocument, pressButton, renderLinkedApp } from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { buildNote } from "../../../dev/testing/userRecordFixtures";

const LAB_RESULT = buildLabResult();

const openLabResult = async (fixtures) => {
  const { services } = await renderLinkedApp({
    fixtures: { documents: [LAB_RESULT], ...fixtures },
  });
  await openDocument("Lab results", LAB_RESULT.title);
  return services.pdfSharing.sharePdf;
};

it("shares the document under a readable file name", async () => {
  const sharePdf = await openLabResult();

  await pressButton("Share as PDF");

  expect(sharePdf).toHaveBeenCalledWith({
    title: "Complete blood count",
    fileName: "Complete-blood-count_Maria-Petrova_2025-03-04.pdf",
    html: expect.stringMatching(/Hemoglobin.*112.*120\sto\s160.*Below range/s),
  });
});

it("keeps the user's notes out of the PDF", async () => {
  const sharePdf = await openLabResult({ notes: [buildNote({ documentId: LAB_RESULT.id })] });

  await pressButton("Share as PDF");

  expect(sharePdf.mock.lastCall[0].html).not.toContain(buildNote().text);
});

it("marks a document whose report was confirmed", async () => {
  const sharePdf = await openLabResult({ documentIdsWithConfirmedReport: [LAB_RESULT.id] });

  await pressButton("Share as PDF");

  expect(sharePdf.mock.lastCall[0].html).toContain("did not take place");
});

it("says when sharing fails", async () => {
  const sharePdf = await openLabResult();
  sharePdf.mockRejectedValueOnce(new Error("Disk full"));

  await pressButton("Share as PDF");

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
