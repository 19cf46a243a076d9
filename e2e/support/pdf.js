/** Presses the button `name`, and prints the page that the fake share sheet opens to `path`. */
export const printSharedPdf = async (app, name, path) => {
  const popupPromise = app.page.waitForEvent("popup");
  await app.press(name);
  const popup = await popupPromise;
  await popup.waitForLoadState();
  await popup.pdf({ path, preferCSSPageSize: true });
  return popup;
};
