import { useErrorMessage } from "@/api/useErrorMessage"
import { CONTENT_WIDTH, RADIUS, SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { Banner, type BannerProps } from "./Banner"

const TOAST_CONFIG: ToastConfig = {
  // The library keeps this type mounted off screen, 340 px wide, until the first toast.
  success: () => null,
  banner: ({ props, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Banner {...(props as BannerProps)} />
    </View>
  ),
}

export function showToast(banner: BannerProps): void {
  Toast.show({ type: "banner", props: banner })
  AccessibilityInfo.announceForAccessibility(banner.title)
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
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.md} />
}

const styles = StyleSheet.create({
  toast: {
    width: "90%",
    maxWidth: CONTENT_WIDTH.narrow,
    borderRadius: RADIUS.field,
    boxShadow: "0 6px 24px rgba(0, 0, 0, 0.2)",
  },
})
