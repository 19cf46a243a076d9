export const browserFileViewer = {};
