import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const MAX_PAGE_HEIGHT = 4_000;
// Lets a list render its first batch of rows.
const RENDER_DELAY_MS = 300;
const HIDE_REFRESH_BADGE_CSS = ".__expo_fast_refresh { display: none !important }";
// These rules are about the structure of a web document, which a phone screen does not have.
const DOCUMENT_RULES = ["region", "landmark-one-main", "page-has-heading-one"];

/** Runs in the page. Scales text as a phone does, within each element's React Native limits. */
const scaleText = (fontScale) => {
  const getTextProps = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let fiber = element[fiberKey];
    const props = {};
    do {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    } while (typeof fiber.type !== "string");
    return props;
  };

  const elements = [...document.querySelectorAll("#root :is([dir], span, input, textarea)")];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.baseSize ??= `${parseFloat(fontSize)} ${parseFloat(lineHeight)}`;
    return element.dataset.baseSize.split(" ");
  });
  elements.forEach((element, index) => {
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    element.style.fontSize = `${sizes[index][0] * scale}px`;
    element.style.lineHeight = `${sizes[index][1] * scale}px`;
  });
};

/** Runs in the page. Returns how many pixels of the screen's content are scrolled out of view. */
const getHiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll("#root div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .map((element) => element.scrollHeight - element.clientHeight),
  );

/**
 * Returns `capture(name, { isWholePage })`, which saves screenshots/<variant>/<name>.png and
 * checks the screen with axe. `isWholePage` extends the viewport to the end of the content.
 */
export const createScreenCapture =
  ({ page, variant, fontScale }) =>
  async (name, { isWholePage = false } = {}) => {
    const viewport = page.viewportSize();
    const prepare = async () => {
      await page.waitForTimeout(RENDER_DELAY_MS);
      if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
    };

    await prepare();
    if (isWholePage) {
      const height = viewport.height + (await page.evaluate(getHiddenHeight));
      await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_PAGE_HEIGHT) });
      await prepare();
    }
    await page.screenshot({
      path: `screenshots/${variant}/${name}.png`,
      scale: "css",
      style: HIDE_REFRESH_BADGE_CSS,
    });
    await page.setViewportSize(viewport);

    const { violations } = await new AxeBuilder({ page }).disableRules(DOCUMENT_RULES).analyze();
    const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(findings, `axe findings on ${name}`).toEqual([]);
  };
