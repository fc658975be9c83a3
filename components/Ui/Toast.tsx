import { useErrorMessage } from "@/api/useErrorMessage"
import { CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { Banner, type BannerProps } from "./Banner"

const DEFAULT_DURATION_MS = 4000
/** Clears the buttons of a screen's header. */
const TOP_OFFSET = SPACING.lg + MIN_TOUCH_SIZE + SPACING.md

/** A press anywhere on a toast hides it and runs its action, if any. */
function ToastBanner({
  action,
  isVisible,
  ...banner
}: BannerProps & { isVisible: boolean }): ReactElement {
  // A hidden toast stays mounted, and its button would keep a place in the tab order.
  if (!isVisible) return <Banner {...banner} />
  const runAction = (): void => {
    Toast.hide()
    action?.onPress()
  }
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={runAction}>
      <Banner
        {...banner}
        action={action && { ...action, onPress: runAction }}
      />
    </Pressable>
  )
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps this type mounted off screen, 340 px wide, until the first toast.
  success: () => null,
  banner: ({ props, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <ToastBanner {...(props as BannerProps)} isVisible={isVisible} />
    </View>
  ),
}

export function showToast(
  banner: BannerProps,
  durationMs = DEFAULT_DURATION_MS,
): void {
  Toast.show({ type: "banner", props: banner, visibilityTime: durationMs })
  AccessibilityInfo.announceForAccessibility(
    [banner.title, banner.description].filter(Boolean).join("\n"),
  )
}

export function showErrorMessage(title: string): void {
  showToast({ tone: "error", icon: "circle-alert", title })
}

/** Returns a function that shows a failed request as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage()
  return (error) => showErrorMessage(getErrorMessage(error))
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />
}

const styles = StyleSheet.create({
  toast: {
    width: "90%",
    maxWidth: CONTENT_WIDTH.narrow,
    borderRadius: RADIUS.field,
    boxShadow: "0 6px 24px rgba(0, 0, 0, 0.2)",
  },
})
