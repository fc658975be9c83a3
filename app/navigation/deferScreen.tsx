import { Screen } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import { createElement, type ComponentType, type ReactElement } from "react"
import { create } from "zustand"

type Screens = typeof import("./deferredScreens")

const RETRY_DELAY_MS = 2000

// A store instead of React.lazy, whose fallback would delay Live even after the download.
const useScreens = create<Partial<Screens>>(() => ({}))

function loadScreens(): void {
  import("./deferredScreens").then(
    (screens) => useScreens.setState({ ...screens }),
    () => setTimeout(loadScreens, RETRY_DELAY_MS),
  )
}

// Started at once and not on a tap, so that every screen opens after the connection is lost.
setTimeout(loadScreens)

function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Skeleton style={{ height: 280, borderRadius: RADIUS.card }} />
    </Screen>
  )
}

/** Returns a screen whose code the browser downloads while it shows the first one. */
export function deferScreen<Name extends keyof Screens>(
  name: Name,
): Screens[Name] {
  function DeferredScreen(props: object): ReactElement {
    const screen = useScreens((screens) => screens[name]) ?? LoadingScreen
    return createElement(screen as ComponentType, props)
  }
  return DeferredScreen as Screens[Name]
}
