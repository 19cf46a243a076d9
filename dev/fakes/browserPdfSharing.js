/** Opens the PDF's HTML in a new tab, from which the browser can print it. */
export const browserPdfSharing = {
  sharePdf: async ({ html }) => {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },
};
