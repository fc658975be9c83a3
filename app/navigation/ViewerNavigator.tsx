import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { AccountProvider } from "./AccountProvider"
import { AlertHost } from "./AlertHost"
import { deferScreen } from "./deferScreen"
import type { ViewerParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<ViewerParamList>()

const AccountScreen = deferScreen("AccountScreen")
const AddPetScreen = deferScreen("AddPetScreen")
const AlertsScreen = deferScreen("AlertsScreen")
const EditPetScreen = deferScreen("EditPetScreen")
const FleetScreen = deferScreen("FleetScreen")
const InsightsScreen = deferScreen("InsightsScreen")
const LicensesScreen = deferScreen("LicensesScreen")
const LiveScreen = deferScreen("LiveScreen")
const OutdoorSafetyScreen = deferScreen("OutdoorSafetyScreen")
const PairScreen = deferScreen("PairScreen")
const RecordClipScreen = deferScreen("RecordClipScreen")
const SavedClipScreen = deferScreen("SavedClipScreen")
const SavedClipsScreen = deferScreen("SavedClipsScreen")
const ScheduleFormScreen = deferScreen("ScheduleFormScreen")
const SchedulesScreen = deferScreen("SchedulesScreen")
const SnapshotScreen = deferScreen("SnapshotScreen")
const StationDetailsScreen = deferScreen("StationDetailsScreen")
const UpgradeScreen = deferScreen("UpgradeScreen")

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
