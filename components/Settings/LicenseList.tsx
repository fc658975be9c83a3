import licenses from "@/assets/licenses.json"
import { ButtonRow, Row } from "@/components/Ui/Row"
import { useScreenContentStyle } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, View } from "react-native"

const { credits, packages, paragraphs } = licenses

type Package = (typeof packages)[number]

function getLicenseText({ copyright, paragraphIndexes }: Package): string {
  return [copyright, ...paragraphIndexes.map((index) => paragraphs[index])]
    .filter(Boolean)
    .join("\n\n")
}

/** Adds a zero-width space after the scope, so that a long name wraps there and not inside a word. */
function formatPackageName({ name }: Package): string {
  return name.replace("/", "/\u200b")
}

function Credits(): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.credits}>
      <Section title={t("licenses.credits")}>
        {credits.map(({ work, author, license }) => (
          <Row key={work} title={work} description={`${author} · ${license}`} />
        ))}
      </Section>
      <Text
        role="heading"
        variant="caption"
        color="onSurfaceVariant"
        style={styles.caption}
      >
        {t("licenses.software")}
      </Text>
    </View>
  )
}

/** Shows the file that `npm run generate:licenses` writes. Its legal texts are not translated. */
export function LicenseList(): ReactElement {
  const theme = useTheme()
  const contentStyle = useScreenContentStyle()
  const { open, ...sheet } = useSheet()
  const [selected, setSelected] = useState<Package>()
  const colors = {
    backgroundColor: theme.surface,
    borderColor: theme.outlineVariant,
  }
  return (
    <>
      <FlatList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={Credits}
        renderItem={({ item, index }) => (
          <View
            style={[
              colors,
              index === 0 ? styles.firstRow : styles.laterRow,
              index === packages.length - 1 && styles.lastRow,
            ]}
          >
            <ButtonRow
              title={formatPackageName(item)}
              description={item.license}
              onPress={() => {
                setSelected(item)
                open()
              }}
            />
          </View>
        )}
      />
      {selected && (
        <Sheet
          {...sheet}
          title={formatPackageName(selected)}
          description={selected.license}
        >
          <Text selectable variant="caption" style={styles.licenseText}>
            {getLicenseText(selected)}
          </Text>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  credits: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  laterRow: { borderTopWidth: 1 },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  licenseText: { textAlign: "auto" },
})
