import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { AccountScreen } from "../screens/AccountScreen"
import { AlertsScreen } from "../screens/AlertsScreen"
import { AddPetScreen } from "../screens/AddPetScreen"
import { EditPetScreen } from "../screens/EditPetScreen"
import { FleetScreen } from "../screens/FleetScreen"
import { InsightsScreen } from "../screens/InsightsScreen"
import { LicensesScreen } from "../screens/LicensesScreen"
import { LiveScreen } from "../screens/LiveScreen"
import { OutdoorSafetyScreen } from "../screens/OutdoorSafetyScreen"
import { PairScreen } from "../screens/PairScreen"
import { RecordClipScreen } from "../screens/RecordClipScreen"
import { ScheduleFormScreen } from "../screens/ScheduleFormScreen"
import { SchedulesScreen } from "../screens/SchedulesScreen"
import { SavedClipScreen } from "../screens/SavedClipScreen"
import { SavedClipsScreen } from "../screens/SavedClipsScreen"
import { SnapshotScreen } from "../screens/SnapshotScreen"
import { StationDetailsScreen } from "../screens/StationDetailsScreen"
import { UpgradeScreen } from "../screens/UpgradeScreen"
import { AccountProvider } from "./AccountProvider"
import { AlertHost } from "./AlertHost"
import type { ViewerParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<ViewerParamList>()

const VIDEO_SCREEN_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 200,
  gestureEnabled: false,
} as const

export function ViewerNavigator({ token }: { token: string }): ReactElement {
  return (
    <AccountProvider key={token} token={token}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={(props) => <AlertHost {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Pair" component={PairScreen} />
        <Stack.Screen
          name="Live"
          component={LiveScreen}
          getId={({ params }) => params.stationId}
          options={VIDEO_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="Fleet"
          component={FleetScreen}
          options={VIDEO_SCREEN_OPTIONS}
        />
        <Stack.Screen name="StationDetails" component={StationDetailsScreen} />
        <Stack.Screen
          name="Snapshot"
          component={SnapshotScreen}
          options={{ animation: "fade" }}
        />
        <Stack.Screen name="RecordClip" component={RecordClipScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="AddPet" component={AddPetScreen} />
        <Stack.Screen name="EditPet" component={EditPetScreen} />
        <Stack.Screen name="OutdoorSafety" component={OutdoorSafetyScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="SavedClips" component={SavedClipsScreen} />
        <Stack.Screen name="SavedClip" component={SavedClipScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Schedules" component={SchedulesScreen} />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
      </Stack.Navigator>
    </AccountProvider>
  )
}
