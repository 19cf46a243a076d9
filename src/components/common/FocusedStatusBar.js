import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** Screens stay mounted behind the focused one, so only that one sets the status bar's style. */
const FocusedStatusBar = ({ barStyle }) => (useIsFocused() ? <StatusBar style={barStyle} /> : null);

export default FocusedStatusBar;
