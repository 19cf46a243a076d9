import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { ROUTES } from "../constant/routes";
import { usePushMessages } from "../hooks/usePushMessages";
import HomeScreen from "../screens/home/HomeScreen";
import LibraryScreen from "../screens/library/LibraryScreen";
import NotificationsScreen from "../screens/notifications/NotificationsScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import TimelineScreen from "../screens/timeline/TimelineScreen";
import { renderScreenBoundary } from "./screenBoundary";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const MainTabs = () => {
  usePushMessages();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name={ROUTES.home} component={HomeScreen} />
      <Tab.Screen name={ROUTES.timeline} component={TimelineScreen} />
      <Tab.Screen name={ROUTES.libraryTab} component={LibraryScreen} />
      <Tab.Screen name={ROUTES.notifications} component={NotificationsScreen} />
      <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default MainTabs;
