import { StandbyConnections } from "@/components/Viewer/StandbyConnections"
import { useIsWideLayout } from "@/utils/theme"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { HomeScreen } from "../screens/HomeScreen"
import { deferScreen } from "./deferScreen"
import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

const EventsScreen = deferScreen("EventsScreen")
const LibraryScreen = deferScreen("LibraryScreen")
const PetsScreen = deferScreen("PetsScreen")
const SettingsScreen = deferScreen("SettingsScreen")

/** These tabs show pictures from the Stations, and share the connections. */
const STANDBY_TABS = ["Home", "Events"]

export function TabNavigator(): ReactElement {
  // "left" puts the rail first in a row, which a right-to-left layout mirrors.
  const tabBarPosition = useIsWideLayout() ? "left" : "bottom"
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      layout={({ state: { routes, index }, children }) => (
        <>
          {STANDBY_TABS.includes(routes[index]!.name) && <StandbyConnections />}
          {children}
        </>
      )}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Pets" component={PetsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
