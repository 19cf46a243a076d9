import { createFormatter } from "./formatter";

it.each([
  ["en", undefined, "28\u00a0Feb\u00a02025, 16:00"],
  ["en", "day", "1\u00a0Mar\u00a02025"],
  ["en", "month", "March 2025"],
  ["en", "year", "2025"],
  ["bg", "month", "март 2025\u00a0г."],
])(
  "in %s with precision %s, shows midnight UTC in Los Angeles as %s",
  (language, issuedAtPrecision, expectedText) => {
    const document = { issuedAt: "2025-03-01T00:00:00Z", payload: { issuedAtPrecision } };

    expect(createFormatter(language).formatIssueDateTime(document)).toBe(expectedText);
  },
);

it.each([
  ["en", "93.5"],
  ["bg", "93,5"],
])("in %s writes a decimal as %s", (language, expectedText) => {
  expect(createFormatter(language).formatNumber(93.5)).toBe(expectedText);
});
