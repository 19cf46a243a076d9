import { Buffer } from "node:buffer";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  enterPin,
  openDocument,
  pressButton,
  renderLinkedApp,
  restartApp,
  setAppStatus,
  setOnline,
  syncApp,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { unlinkDevice } from "../../store/link/linkThunks";
import { appLocked } from "../../store/lock/lockSlice";

const CONTENT = Buffer.from("%PDF-1.7 Discharged in good health");
const LETTER = {
  id: "letter",
  fileName: "Discharge_letter.pdf",
  contentType: "application/pdf",
  byteCount: CONTENT.length,
};
const DOWNLOAD_ROUTE = "GET /documents/doc-88412/attachments/letter";

const openLabResult = () => openDocument("Lab results", /Complete blood count/);
// Unlike pressButton, this does not wait for the handler, whose download a test may hold back.
const pressLetter = async () => {
  const button = await screen.findByRole("button", { name: /^Discharge letter/ });
  await act(async () => void fireEvent.press(button));
};
const findSavedLetter = () => screen.findByRole("button", { name: /Available offline$/ });

const showLetter = async (content = CONTENT) => {
  const phone = await renderLinkedApp({
    fixtures: {
      documents: [buildLabResult({ attachments: [LETTER] })],
      attachmentContents: { letter: content.toString("base64") },
    },
  });
  await openLabResult();
  return phone;
};

const downloadLetter = async () => {
  const phone = await showLetter();
  await pressLetter();
  await findSavedLetter();
  return phone;
};

/** Presses the letter and holds its response back. Returns the function that delivers it. */
const startDownload = async ({ services: { gateway } }) => {
  const { request } = gateway;
  const response = await request({
    url: DOWNLOAD_ROUTE.split(" ")[1],
    responseType: "arraybuffer",
    expectedContentType: LETTER.contentType,
  });
  let resolveResponse;
  jest.spyOn(gateway, "request").mockImplementation((config) => {
    if (!config.onDownloadProgress) return request(config);
    config.onDownloadProgress({ loaded: CONTENT.length / 2 });
    return new Promise((resolve) => (resolveResponse = resolve));
  });
  await pressLetter();
  await screen.findByRole("progressbar");
  return () => act(async () => resolveResponse(response));
};

it("lists a file without downloading it", async () => {
  const phone = await showLetter();

  const name = "Discharge letter, PDF, 1 KB, Not downloaded yet";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  expect(await phone.scenario.getRequests(DOWNLOAD_ROUTE)).toEqual([]);
});

it("opens a downloaded file in the viewer", async () => {
  const phone = await downloadLetter();

  expect(phone.services.fileViewer.openFile).toHaveBeenCalledWith({
    fileName: "Discharge_letter.pdf",
    contentType: "application/pdf",
    bytes: new Uint8Array(CONTENT),
  });
});

it("shows the progress of a download", async () => {
  await startDownload(await showLetter());

  expect(screen.getByText("Downloading, 50%")).toBeOnTheScreen();
});

it("ignores a second press during a download", async () => {
  const phone = await showLetter();
  const finishDownload = await startDownload(phone);

  await pressLetter();
  await finishDownload();

  await findSavedLetter();
  expect(phone.services.gateway.request).toHaveBeenCalledTimes(1);
});

it("keeps the offline copy encrypted", async () => {
  const phone = await downloadLetter();

  const storedFiles = [...phone.disk.files.entries.values()];
  expect(storedFiles).toHaveLength(2);
  expect(Buffer.concat(storedFiles).includes("good health")).toBe(false);
});

it("opens the offline copy after a restart without a network", async () => {
  const previousPhone = await downloadLetter();
  await setOnline(previousPhone, false);
  const phone = await restartApp(previousPhone);
  await enterPin();
  await openLabResult();
  await findSavedLetter();

  await pressLetter();

  await waitFor(() => expect(phone.services.fileViewer.openFile).toHaveBeenCalled());
  const [{ bytes }] = phone.services.fileViewer.openFile.mock.lastCall;
  expect(Buffer.from(bytes)).toEqual(CONTENT);
});

it.each([
  ["offline", /Connect to the internet/],
  ["captivePortal", /Connect to the internet/],
  ["unavailable", /down for now/],
])("explains a failed download when the gateway is %s", async (mode, expectedText) => {
  const phone = await showLetter();
  await act(() => phone.scenario.update({ mode }));

  await pressLetter();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("clears the error when the next attempt succeeds", async () => {
  const phone = await showLetter();
  await setOnline(phone, false);
  await pressLetter();
  await screen.findByText(/Connect to the internet/);
  await setOnline(phone, true);

  await pressLetter();

  await findSavedLetter();
  expect(screen.queryByText(/Connect to the internet/)).toBeNull();
});

it("does not keep a truncated download", async () => {
  const phone = await showLetter(CONTENT.subarray(0, 10));

  await pressLetter();

  await screen.findByText(/not on your phone yet/);
  expect(phone.disk.files.entries.size).toBe(1);
});

it("opens a file that it could not keep, and says so", async () => {
  const phone = await showLetter();
  jest.spyOn(phone.disk.files, "write").mockRejectedValue(new Error("The disk is full"));

  await pressLetter();

  expect(await screen.findByText(/could not be kept for offline use/)).toBeOnTheScreen();
  expect(phone.services.fileViewer.openFile).toHaveBeenCalled();
});

it("says when no app can open the file", async () => {
  const phone = await showLetter();
  phone.services.fileViewer.openFile.mockRejectedValue({ code: "no_viewer" });

  await pressLetter();

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
});

it.each([
  ["the user went back", () => pressButton("Back")],
  ["the app locked", (phone) => act(async () => phone.store.dispatch(appLocked()))],
  ["the app was left", (phone) => setAppStatus(phone, "background")],
])("keeps the file but opens no viewer if %s during the download", async (_, interrupt) => {
  const phone = await showLetter();
  const finishDownload = await startDownload(phone);
  await interrupt(phone);

  await finishDownload();

  await waitFor(() => expect(phone.disk.files.entries.size).toBe(2));
  await waitUntilAppIdle(phone);
  expect(phone.services.fileViewer.openFile).not.toHaveBeenCalled();
});

it("drops a download that ends after an unlink", async () => {
  const phone = await showLetter();
  const finishDownload = await startDownload(phone);
  await act(() => phone.store.dispatch(unlinkDevice()));

  await finishDownload();

  await waitUntilAppIdle(phone);
  expect(phone.disk.files.entries.size).toBe(0);
  expect(phone.services.fileViewer.openFile).not.toHaveBeenCalled();
});

it("repeats a failed deletion of the offline copy", async () => {
  const phone = await downloadLetter();
  jest.spyOn(phone.disk.files, "remove").mockRejectedValueOnce(new Error("I/O error"));
  await syncApp(phone, { documents: [] });

  await syncApp(phone);

  expect(phone.disk.files.entries.size).toBe(1);
});

it("deletes the offline copy with its document", async () => {
  const phone = await downloadLetter();

  await syncApp(phone, { documents: [] });

  expect(phone.disk.files.entries.size).toBe(1);
});
