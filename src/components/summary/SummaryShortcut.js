const SummaryShortcut = () => null;

export default SummaryShortcut;
