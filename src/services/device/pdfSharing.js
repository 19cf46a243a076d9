export const pdfSharing = {};
