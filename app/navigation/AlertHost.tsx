import { useAlertDelivery } from "@/components/Alerts/useAlertDelivery"
import { usePushRegistration } from "@/components/Alerts/usePushRegistration"
import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigation,
  type NavigationAction,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
  type Route,
} from "@react-navigation/native"
import type { ReactNode } from "react"
import type { ViewerParamList } from "./routes"

interface AlertHostProps {
  state: NavigationState
  navigation: Pick<NavigationHelpers<ParamListBase>, "dispatch">
  children: ReactNode
}

function getLiveStationId(
  route: Route<string> | undefined,
): string | undefined {
  if (route?.name !== "Live") return undefined
  return (route.params as ViewerParamList["Live"]).stationId
}

/** Closes the Live of any other Station, which would keep playing below the new one. */
function createOpenLiveAction(
  state: NavigationState,
  stationId: string,
): NavigationAction {
  const liveIndex = state.routes.findIndex(({ name }) => name === "Live")
  const liveRoute = state.routes[liveIndex]
  if (!liveRoute) return StackActions.push("Live", { stationId })
  if (getLiveStationId(liveRoute) === stationId)
    return StackActions.popTo("Live", { stationId })
  return CommonActions.reset({
    ...state,
    index: liveIndex,
    routes: [
      ...state.routes.slice(0, liveIndex),
      { name: "Live", params: { stationId } },
    ],
  })
}

/** The layout of the Viewer's stack. It receives alerts and opens the Station of a pressed one. */
export function AlertHost({
  state,
  navigation,
  children,
}: AlertHostProps): ReactNode {
  const rootNavigation = useNavigation()
  const isFocused = useIsFocused()

  function focusViewerStack(): void {
    if (!rootNavigation.isFocused())
      rootNavigation.dispatch(StackActions.popToTop())
  }

  function openStationDetails(stationId: string): void {
    focusViewerStack()
    navigation.dispatch(CommonActions.navigate("StationDetails", { stationId }))
  }

  function openStation(stationId: string): void {
    focusViewerStack()
    navigation.dispatch((current) => createOpenLiveAction(current, stationId))
  }

  usePushRegistration()
  useAlertDelivery({
    watchedStationId:
      isFocused ? getLiveStationId(state.routes[state.index]) : undefined,
    onOpenStation: openStation,
    onOpenStationDetails: openStationDetails,
  })
  return children
}
