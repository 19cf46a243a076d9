import { screen } from "@testing-library/react-native";

import { pressButton, renderLinkedApp } from "../../../dev/testing/app";
import { buildVaccination } from "../../../dev/testing/fixtures";
import { buildWarfarinOrder, getRelativeDate } from "../../../dev/testing/recordFixtures";

const buildExpiringOrder = (dayCount) =>
  buildWarfarinOrder({ ageInDays: dayCount, payload: { validUntil: getRelativeDate(dayCount) } });
const DUE_VACCINATION = buildVaccination({
  payload: { vaccine: "Td", nextDoseDate: getRelativeDate(0) },
});

it("opens the document of a date", async () => {
  await renderLinkedApp({ fixtures: { documents: [buildExpiringOrder(0)] } });

  await pressButton("Expires today");

  expect(await screen.findByText("Warfarin 5 mg")).toBeOnTheScreen();
});

it("shows a next dose", async () => {
  await renderLinkedApp({ fixtures: { documents: [DUE_VACCINATION] } });

  expect(screen.getByText("Next dose today")).toBeOnTheScreen();
});

it("shows the first three dates, and the rest on request", async () => {
  await renderLinkedApp({ fixtures: { documents: [1, 2, 3, 4, 5].map(buildExpiringOrder) } });

  await pressButton("Show more (2)");

  expect(screen.getAllByText(/^Expires/)).toHaveLength(5);
});

it.each([
  ["states no date", { documents: [buildWarfarinOrder()] }],
  ["is cancelled", { documents: [{ ...DUE_VACCINATION, status: "cancelled" }] }],
  [
    "has a confirmed report",
    { documents: [DUE_VACCINATION], documentIdsWithConfirmedReport: [DUE_VACCINATION.id] },
  ],
])("is absent if the only document %s", async (_, fixtures) => {
  await renderLinkedApp({ fixtures });

  expect(screen.getByText("Your record")).toBeOnTheScreen();
  expect(screen.queryByText("Coming up")).toBeNull();
});
