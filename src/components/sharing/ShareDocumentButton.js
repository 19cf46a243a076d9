const ShareDocumentButton = () => null;

export default ShareDocumentButton;
