import { SidebarLayout, useHasSidebar } from "@/components/Ui/SidebarLayout"
import { useIsPhoneLandscape } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions } from "react-native"

/** Below this window height, pickers above the controls would push the play button off screen. */
const COMPACT_WINDOW_HEIGHT = 700

interface RecordingLayoutProps {
  stage: ReactNode
  /** The Station and day pickers. */
  pickers: ReactNode
  /** The timeline and the play button. */
  controls: ReactNode
  actions: ReactNode
}

/** Arranges a player so that its picture and its controls are on screen together. */
export function RecordingLayout({
  stage,
  pickers,
  controls,
  actions,
}: RecordingLayoutProps): ReactElement {
  const hasSidebar = useHasSidebar()
  const isPhoneLandscape = useIsPhoneLandscape()
  const isLargeText = useIsLargeText()
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
  const hasPickersFirst = !hasSidebar && !isCompact && !isLargeText
  return (
    <SidebarLayout
      sidebar={
        <>
          {isPhoneLandscape && controls}
          {!hasPickersFirst && pickers}
          {actions}
        </>
      }
    >
      {stage}
      {hasPickersFirst && pickers}
      {!isPhoneLandscape && controls}
    </SidebarLayout>
  )
}
