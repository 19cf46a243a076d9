import { act, screen, waitFor } from "@testing-library/react-native";

import {
  openDocument,
  pressButton,
  pressControl,
  renderApp,
  renderLinkedApp,
  setOnline,
  typeText,
} from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { launchPhone } from "../../../dev/testing/phone";

const buildTopic = (title, category, codes, overrides) => ({
  id: title.toLowerCase(),
  category,
  title,
  summary: `What ${title} is.\n\nWhen to seek care.`,
  sourceUrl: `https://example.org/${title.toLowerCase()}`,
  code: codes[0] ?? null,
  codes,
  ...overrides,
});

const ASTHMA = buildTopic("Asthma", "respiratory", ["J45"]);
const ANAEMIA = buildTopic("Anaemia", "blood", ["D50.9"]);
const TOPICS = [ASTHMA, ANAEMIA, buildTopic("Screening", "general", [])];

const openFromWelcome = async (fixtures) => {
  const phone = await renderApp(await launchPhone({ fixtures: { topics: TOPICS, ...fixtures } }));
  await pressButton("Health library");
  return phone;
};

const openFromTab = async (fixtures) => {
  const phone = await renderLinkedApp({ fixtures: { topics: TOPICS, ...fixtures } });
  await pressControl("tab", "Library");
  return phone;
};

const searchLibrary = (query) => typeText("Keyword or diagnosis code", query);

const openAsthma = async () => {
  await pressButton("Lungs and breathing, 1 topic");
  await pressButton("Asthma");
};

const FAILING_LIBRARY = { mode: "unavailable", modeRoute: "GET /library" };

describe.each([
  ["not linked", openFromWelcome],
  ["linked", openFromTab],
])("acceptance, %s", (state, openLibrary) => {
  it("11: searching for J45 lists asthma", async () => {
    await openLibrary();

    await searchLibrary("J45");

    expect(await screen.findByRole("button", { name: "Asthma" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Anaemia" })).toBeNull();
  });

  it("11: a failing source shows Library unavailable", async () => {
    await openLibrary(FAILING_LIBRARY);

    await searchLibrary("J45");

    expect(await screen.findByText("Library unavailable")).toBeVisible();
  });
});

describe("search", () => {
  it("sends no credential", async () => {
    const phone = await openFromTab();

    await searchLibrary("J45");
    await screen.findByRole("button", { name: "Asthma" });

    expect((await phone.scenario.getRequests("GET /library")).at(-1)).toMatchObject({
      query: { q: "J45", language: "en" },
      authorization: null,
    });
  });

  it("offers to browse when nothing matches", async () => {
    await openFromWelcome();
    await searchLibrary("xyzzy");
    await screen.findByText("No matching topics");

    await pressButton("Browse the library");

    expect(await screen.findByText("Browse by subject")).toBeVisible();
  });

  it("ignores an earlier response that arrives after a later one", async () => {
    const { services } = await openFromWelcome();
    await screen.findByText("Browse by subject");
    const slowResponse = {};
    jest
      .spyOn(services.gateway, "request")
      .mockReturnValueOnce(new Promise((resolve) => (slowResponse.resolve = resolve)));
    await searchLibrary("anaemia");
    await waitFor(() => expect(services.gateway.request).toHaveBeenCalled());
    await searchLibrary("asthma");
    await screen.findByRole("button", { name: "Asthma" });

    await act(async () => slowResponse.resolve({ items: [ANAEMIA] }));

    expect(screen.queryByRole("button", { name: "Anaemia" })).toBeNull();
  });

  it("opens at the code of a document's diagnosis", async () => {
    await renderLinkedApp({ fixtures: { topics: TOPICS, documents: [buildLabResult()] } });
    await openDocument("Lab results", "Complete blood count");

    await pressButton(/D50\.9/);

    expect(await screen.findByRole("button", { name: "Anaemia" })).toBeVisible();
  });
});

describe("unavailable library", () => {
  it("loads on retry", async () => {
    const phone = await openFromWelcome(FAILING_LIBRARY);
    await screen.findByText("Library unavailable");
    await act(() => phone.scenario.update({ mode: "online" }));

    await pressButton("Try again");

    expect(await screen.findByText("Browse by subject")).toBeVisible();
  });

  it("loads by itself when the network returns", async () => {
    const phone = await openFromWelcome({ mode: "offline" });
    await screen.findByText("Library unavailable");

    await setOnline(phone, true);

    expect(await screen.findByText("Browse by subject")).toBeVisible();
  });

  it("is reported when the gateway has no topics", async () => {
    await openFromWelcome({ topics: [] });

    expect(await screen.findByText("Library unavailable")).toBeVisible();
  });
});

describe("topic", () => {
  it("shows the whole summary", async () => {
    await openFromWelcome();

    await openAsthma();

    expect(await screen.findByText("When to seek care.")).toBeVisible();
  });

  it("is listed under general information", async () => {
    await openFromWelcome();

    await pressButton("General health information");

    expect(await screen.findByRole("button", { name: "Screening" })).toBeVisible();
  });

  it("opens its source in the in-app browser", async () => {
    const { services } = await openFromWelcome();
    await openAsthma();

    await pressControl("link", "Read more at the source");

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith(ASTHMA.sourceUrl);
  });

  it("gives the address when the browser does not open", async () => {
    const { services } = await openFromWelcome();
    services.links.openInAppBrowser.mockRejectedValue(new Error("No browser"));
    await openAsthma();

    await pressControl("link", "Read more at the source");

    expect(await screen.findByText(/in a browser: https:\/\/example.org\/asthma/)).toBeVisible();
  });

  it("has no link to a source that is not https", async () => {
    await openFromWelcome({ topics: [{ ...ASTHMA, sourceUrl: "http://example.org" }] });

    await openAsthma();
    await screen.findByText("When to seek care.");

    expect(screen.queryByRole("link")).toBeNull();
  });
});
