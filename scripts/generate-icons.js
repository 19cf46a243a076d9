// Renders the PNG files in src/assets/ from logo.svg. Run it after changing the logo.
const fs = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const playwrightConfig = require("../playwright.config");

const ASSET_DIRECTORY = path.resolve(__dirname, "../src/assets");

const SQUARE_CORNERS = "rect { rx: 0 }";
const NO_BACKGROUND = "rect { display: none }";
const WHITE_SILHOUETTE = `${NO_BACKGROUND} circle { fill: white }`;
// A launcher may mask all but a central circle of 66 dp in the 108 dp layer.
const ADAPTIVE_SCALE = 0.58;

const IMAGES = [
  { fileName: "icon.png", size: 1024, scale: 1, css: SQUARE_CORNERS },
  { fileName: "adaptive-icon.png", size: 1024, scale: ADAPTIVE_SCALE, css: NO_BACKGROUND },
  { fileName: "monochrome-icon.png", size: 1024, scale: ADAPTIVE_SCALE, css: WHITE_SILHOUETTE },
  { fileName: "notification-icon.png", size: 96, scale: 1.15, css: WHITE_SILHOUETTE },
  { fileName: "splash-icon.png", size: 1024, scale: 1, css: "" },
];

const generateIcons = async () => {
  const logo = fs.readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage();
  for (const { fileName, size, scale, css } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; scale: ${scale} } ${css}</style>${logo}`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
};

generateIcons();
