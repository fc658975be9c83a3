import { getToken } from "@/stores/tokens"
import { CommonActions, useNavigation } from "@react-navigation/native"
import type { RootParamList } from "./routes"

function getStartRouteName(): "Viewer" | "SignIn" {
  return getToken("owner") === null ? "SignIn" : "Viewer"
}

interface RootNavigation {
  /** Replaces the whole history with one screen. */
  resetTo(name: keyof RootParamList): void
  resetToStart(): void
  /** Goes to the start screen if a link opened this screen without a history. */
  goBack(): void
}

export function useRootNavigation(): RootNavigation {
  const navigation = useNavigation()
  const resetTo = (name: keyof RootParamList): void =>
    navigation.dispatch(CommonActions.reset({ routes: [{ name }] }))
  const resetToStart = (): void => resetTo(getStartRouteName())
  return {
    resetTo,
    resetToStart,
    goBack: () =>
      navigation.canGoBack() ? navigation.goBack() : resetToStart(),
  }
}
