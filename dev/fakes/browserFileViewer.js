/** Downloads the file in the browser, instead of opening the phone's viewer. */
export const browserFileViewer = {
  openFile: async ({ fileName, contentType, bytes }) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
    link.download = fileName;
    link.click();
  },
};
