import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import AppearanceProvider from "./src/components/common/AppearanceProvider";
import { ServicesContext } from "./src/hooks/useServices";
import AppRoot from "./src/navigation/AppRoot";

const App = ({ services, store }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <AppearanceProvider>
            <AppRoot />
          </AppearanceProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
