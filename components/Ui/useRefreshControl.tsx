import { useTheme } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

/** Returns a list's pull-to-refresh control, which spins only for a pull, not for other fetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme()
  const [isRefreshing, setRefreshing] = useState(false)
  if (!onRefresh) return undefined
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setRefreshing(true)
        void onRefresh().finally(() => setRefreshing(false))
      }}
      tintColor={theme.onSurfaceVariant}
      colors={[theme.onPrimaryContainer]}
      progressBackgroundColor={theme.surface}
    />
  )
}
