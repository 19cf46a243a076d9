const LibraryCategoryScreen = () => null;

export default LibraryCategoryScreen;
