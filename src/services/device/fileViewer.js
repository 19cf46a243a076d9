import { errorCodes, viewDocument } from "@react-native-documents/viewer";

import { temporaryFiles } from "./temporaryFiles";

/** Quick Look on iOS, and the app that the user has chosen for the file's type on Android. */
export const fileViewer = {
  /** Rejects with the code "no_viewer" if no installed app opens `contentType`. */
  openFile: async ({ fileName, contentType, bytes }) => {
    const file = temporaryFiles.getFile(fileName);
    file.create();
    file.write(bytes);
    try {
      await viewDocument({ uri: file.uri, mimeType: contentType });
    } catch (cause) {
      if (cause.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw cause;
      const error = new Error(`No installed app opens the type "${contentType}"`, { cause });
      throw Object.assign(error, { code: "no_viewer" });
    }
  },
};
