import { useIsWideLayout } from "@/utils/theme"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { EventsScreen } from "../screens/EventsScreen"
import { HomeScreen } from "../screens/HomeScreen"
import { LibraryScreen } from "../screens/LibraryScreen"
import { SettingsScreen } from "../screens/SettingsScreen"
import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactElement {
  const railPosition = isRightToLeft(useLocale()) ? "right" : "left"
  const tabBarPosition = useIsWideLayout() ? railPosition : "bottom"
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
