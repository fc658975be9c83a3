import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

export function RootView({ children }: { children: ReactNode }): ReactElement {
  // react-native-web resolves "start" and "end" styles from the nearest `dir` prop.
  const directionProps = { dir: isRightToLeft(useLocale()) ? "rtl" : "ltr" }
  return (
    <View style={styles.root} {...directionProps}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
