const NO_IDS = new Set();

export const selectConfirmedDocumentIds = () => NO_IDS;
