import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import App from "../../../App";
import { pressButton, pressControl, renderLinkedApp, syncApp } from "../../../dev/testing/app";
import {
  CHILD,
  PAIRING_PAYLOAD,
  PARENT,
  PIN,
  buildLabResult,
  buildPrescription,
} from "../../../dev/testing/fixtures";
import { launchPhone } from "../../../dev/testing/phone";
import { documentCacheReplaced } from "../../store/documents/documentsSlice";
import { linkDevice } from "../../store/link/linkThunks";
import { setPin } from "../../store/lock/pinThunks";

const FAMILY = {
  profiles: [PARENT, CHILD],
  documents: [buildLabResult(), buildPrescription({ profileId: CHILD.id })],
};

it("switches to a child's record", async () => {
  await renderLinkedApp({ fixtures: FAMILY });

  await pressControl("radio", "Nikola");

  expect(screen.getByRole("button", { name: "Prescriptions, 1 document" })).toBeVisible();
});

it("returns to the parent's record when the selected child is no longer listed", async () => {
  const phone = await renderLinkedApp({ fixtures: FAMILY });
  await pressControl("radio", "Nikola");

  await syncApp(phone, { profiles: [PARENT], documents: [] });

  expect(screen.getByRole("heading", { name: "Maria Petrova" })).toBeVisible();
});

it("shows the progress of a first sync", async () => {
  const documents = ["a", "b", "c"].map((id) => buildLabResult({ id }));
  const phone = await launchPhone({ fixtures: { documents } });
  await phone.scenario.update({
    pageSize: 2,
    mode: "slow",
    modeRoute: "GET /documents",
    modeAfter: 1,
  });
  await phone.store.dispatch(linkDevice(PAIRING_PAYLOAD));
  await phone.store.dispatch(setPin(PIN));

  render(<App services={phone.services} store={phone.store} />);

  expect(await screen.findByText("2 documents so far")).toBeVisible();
});

it("offers a way back from a document that cannot be rendered", async () => {
  const phone = await renderLinkedApp({ fixtures: FAMILY });
  console.error.mockImplementation(() => {});
  const items = [buildPrescription({ payload: { items: [null] } })];
  await act(() =>
    phone.store.dispatch(
      documentCacheReplaced({ profileId: PARENT.id, cache: { items, isComplete: true } }),
    ),
  );
  await pressButton("Iron therapy");

  await pressButton("Go back");

  expect(await screen.findByRole("heading", { name: "Your record" })).toBeVisible();
});

it("keeps Home working when the newest document's card cannot be rendered", async () => {
  const phone = await renderLinkedApp();
  console.error.mockImplementation(() => {});
  const items = [buildLabResult({ payload: { analytes: [null] } })];

  await act(() =>
    phone.store.dispatch(
      documentCacheReplaced({ profileId: PARENT.id, cache: { items, isComplete: true } }),
    ),
  );

  expect(screen.getByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
});

it.each([
  [390, 1, "33.3%"],
  [320, 1, "50%"],
  [390, 2, "50%"],
  [320, 2, "100%"],
])(
  "at width %d and font scale %d, gives a tile %s of the row",
  async (width, fontScale, tileWidth) => {
    jest.spyOn(Dimensions, "get").mockReturnValue({ width, height: 844, scale: 2, fontScale });

    await renderLinkedApp();

    expect(screen.getAllByTestId("category-cell")[0]).toHaveStyle({ width: tileWidth });
  },
);
