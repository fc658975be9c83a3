import { useStations } from "@/api/stations"
import { FleetGrid } from "@/components/Fleet/FleetGrid"
import { FleetHeader } from "@/components/Fleet/FleetHeader"
import { FleetNotice } from "@/components/Fleet/FleetNotice"
import { isFleetAvailable } from "@/components/Fleet/isFleetAvailable"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { SPACING, THEMES } from "@/utils/theme"
import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import type { ScreenProps } from "../navigation/routes"

export function FleetScreen({
  navigation,
}: ScreenProps<"Fleet">): ReactElement {
  const isFocused = useIsFocused()
  const stations = useStations().data ?? []
  const hasTiles = isFleetAvailable(stations)

  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <FleetHeader hasTiles={hasTiles} onClose={navigation.goBack} />
        {hasTiles ?
          <FleetGrid
            stations={stations}
            onWatch={(stationId) => navigation.navigate("Live", { stationId })}
          />
        : <ScrollView contentContainerStyle={styles.notice}>
            <FleetNotice onAddStation={() => navigation.navigate("Pair")} />
          </ScrollView>
        }
      </SafeAreaView>
    </DarkTheme>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.background },
  notice: { flexGrow: 1, padding: SPACING.screen },
})
