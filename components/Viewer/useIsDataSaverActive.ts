import { usePreference } from "@/stores/preferences"
import { useNetInfo } from "@react-native-community/netinfo"

export function useIsDataSaverActive(): boolean {
  const mode = usePreference("dataSaverMode")
  const isCellular = useNetInfo().type === "cellular"
  return mode === "always" || (mode === "cellular" && isCellular)
}
