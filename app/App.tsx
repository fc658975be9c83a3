import { createQueryClient } from "@/api/queryClient"
import { useSignOutRetries } from "@/api/signOut"
import { ToastHost } from "@/components/Ui/Toast"
import { ThemeContext, THEMES } from "@/utils/theme"
import { TrueSheetProvider } from "@lodev09/react-native-true-sheet"
import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { useState, type ReactElement } from "react"
import { useColorScheme } from "react-native"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { RootNavigator } from "./navigation/RootNavigator"
import { RootView } from "./RootView"
import { useAppResources } from "./useAppResources"

export function App(): ReactElement | null {
  const theme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light
  const isReady = useAppResources()
  // For requests made outside an account; ViewerProvider has the account's own client.
  const [queryClient] = useState(createQueryClient)
  useSignOutRetries()

  if (!isReady) return null
  return (
    <RootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <TrueSheetProvider>
              <StatusBar style="auto" />
              <RootNavigator />
              <ToastHost />
            </TrueSheetProvider>
          </QueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </RootView>
  )
}
