import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

export function InsightsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.score} />
      <Skeleton style={styles.counts} />
    </>
  )
}

const styles = StyleSheet.create({
  score: { height: 330, borderRadius: RADIUS.card },
  counts: { height: 156, borderRadius: RADIUS.card },
})
