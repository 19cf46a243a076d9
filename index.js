import { registerRootComponent } from "expo";

import App from "./App";
import { readConfig } from "./src/constant/config";
import { createServices } from "./src/services/createServices";
import { createStore } from "./src/store/createStore";
import { startNotifications } from "./src/store/notifications/startNotifications";

// Created at module scope, because a background task runs without mounting any view.
const services = createServices(readConfig());
const store = createStore(services);
startNotifications({ store, services });

registerRootComponent(() => <App services={services} store={store} />);
