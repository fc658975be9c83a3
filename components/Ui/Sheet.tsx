import { CONTENT_WIDTH, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { TrueSheet } from "@lodev09/react-native-true-sheet"
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

const MAX_WINDOW_HEIGHT_RATIO = 0.85

export interface SheetVisibility {
  isOpen: boolean
  onClose(): void
}

interface SheetProps extends SheetVisibility {
  title: string
  description?: string
  /** Called after the closing animation, when another sheet can open. */
  onDismissed?(): void
  children: ReactNode
}

export function useSheet(): SheetVisibility & { open(): void } {
  const [isOpen, setOpen] = useState(false)
  return { isOpen, open: () => setOpen(true), onClose: () => setOpen(false) }
}

export function Sheet({
  isOpen,
  onClose,
  title,
  description,
  onDismissed,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation()
  const theme = useTheme()
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO
  const sheetRef = useRef<TrueSheet>(null)
  // Mounted from opening until the closing animation ends.
  const [isMounted, setMounted] = useState(false)
  if (isOpen && !isMounted) setMounted(true)

  useEffect(() => {
    if (!isOpen) void sheetRef.current?.dismiss()
  }, [isOpen])

  // On iOS a presented sheet outlives its component. The ref is still set during this cleanup.
  useLayoutEffect(() => {
    const dismissSheet = (): void =>
      void sheetRef.current?.dismiss().catch(() => undefined)
    return dismissSheet
  }, [])

  if (!isMounted) return null
  return (
    <TrueSheet
      ref={sheetRef}
      detents={["auto"]}
      initialDetentIndex={0}
      grabber={false}
      cornerRadius={RADIUS.card}
      // The dark background would not stand out from the dimmed screen behind it.
      backgroundColor={theme.isDark ? theme.surface : theme.background}
      maxContentWidth={CONTENT_WIDTH.narrow}
      accessibilityOptions={{ paneTitle: title }}
      onDidDismiss={() => {
        setMounted(false)
        onClose()
        onDismissed?.()
      }}
    >
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={t("common.close")} onPress={onClose} />
        </View>
        {description !== undefined && (
          <Text color="onSurfaceVariant" style={styles.description}>
            {description}
          </Text>
        )}
        {children}
      </ScrollView>
    </TrueSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.screen },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  description: { marginBottom: SPACING.sm },
})
