import { createQueryClient } from "@/api/queryClient"
import { ToastHost } from "@/components/Ui/Toast"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { ThemeContext, THEMES } from "@/utils/theme"
import { TrueSheetProvider } from "@lodev09/react-native-true-sheet"
import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { useState, type ReactElement } from "react"
import { StyleSheet, useColorScheme } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { RootNavigator } from "./navigation/RootNavigator"
import { useAppResources } from "./useAppResources"

export function App(): ReactElement | null {
  const theme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light
  const isReady = useAppResources()
  // For requests made outside an account; ViewerProvider has the account's own client.
  const [queryClient] = useState(createQueryClient)
  // react-native-web resolves "start" and "end" styles from the nearest `dir` prop.
  const directionProps = { dir: isRightToLeft(useLocale()) ? "rtl" : "ltr" }

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={styles.root} {...directionProps}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <QueryClientProvider client={queryClient}>
              <TrueSheetProvider>
                <StatusBar style="auto" />
                <RootNavigator />
                <ToastHost />
              </TrueSheetProvider>
            </QueryClientProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
