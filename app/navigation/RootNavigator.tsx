import { APP_NAME } from "@/components/Auth/Brand"
import { useIsStationModeActive } from "@/stores/pairing"
import { useToken } from "@/stores/tokens"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useTheme } from "@/utils/theme"
import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { useState, type ReactElement } from "react"
import { SignInScreen } from "../screens/SignInScreen"
import { VerifyCodeScreen } from "../screens/VerifyCodeScreen"
import { deferScreen } from "./deferScreen"
import { LINKING, type RootParamList } from "./routes"
import { takeSavedNavigationState } from "./savedState"
import { ViewerNavigator } from "./ViewerNavigator"

const Stack = createNativeStackNavigator<RootParamList>()

const LanguageScreen = deferScreen("LanguageScreen")
const StationModeScreen = deferScreen("StationModeScreen")
const StationPairScreen = deferScreen("StationPairScreen")
const StationSetupScreen = deferScreen("StationSetupScreen")

export function RootNavigator(): ReactElement {
  const theme = useTheme()
  const direction = isRightToLeft(useLocale()) ? "rtl" : "ltr"
  const ownerToken = useToken("owner")
  const [initialState] = useState(takeSavedNavigationState)
  const isStationModeActive = useIsStationModeActive()

  return (
    <NavigationContainer
      linking={LINKING}
      initialState={initialState}
      direction={direction}
      documentTitle={{ formatter: () => APP_NAME }}
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: { ...DefaultTheme.colors, background: theme.background },
      }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        initialRouteName={isStationModeActive ? "StationMode" : undefined}
        screenOptions={{ headerShown: false }}
      >
        {ownerToken === null ?
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        : <Stack.Screen name="Viewer">
            {() => <ViewerNavigator token={ownerToken} />}
          </Stack.Screen>
        }
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="StationPair" component={StationPairScreen} />
        <Stack.Screen name="StationSetup" component={StationSetupScreen} />
        <Stack.Screen
          name="StationMode"
          component={StationModeScreen}
          options={{ animation: "fade", gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
