import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../App";
import { readConfig } from "../src/constant/config";
import { createStore } from "../src/store/createStore";
import { startNotifications } from "../src/store/notifications/startNotifications";

const config = readConfig({ allowsHttp: true });
// Required, not imported, because each set of services loads on its own platform only.
const services =
  Platform.OS === "web"
    ? require("./fakes/browserServices").createBrowserServices(config)
    : require("../src/services/createServices").createServices(config);
const store = createStore(services);
startNotifications({ store, services });

registerRootComponent(() => <App services={services} store={store} />);
