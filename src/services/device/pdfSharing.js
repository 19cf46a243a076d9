import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { PDF_PAGE } from "../../constant/pdfPage";
import { temporaryFiles } from "./temporaryFiles";

const { width, height, margin } = PDF_PAGE;

export const pdfSharing = {
  /** Prints `html` and opens the share sheet. Resolves when the sheet closes, shared or not. */
  sharePdf: async ({ html, fileName, title }) => {
    const file = temporaryFiles.getFile(fileName);
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS takes its margins from this option, and Android from the page's CSS.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise scale the page by the phone's font size.
      textZoom: 100,
    });
    // expo-print writes under a random name, in a directory that an unlink does not erase.
    await new File(uri).move(file);
    await shareAsync(file.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: title,
    });
  },
};
