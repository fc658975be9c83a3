import { StackHeader } from "@/components/Ui/Header"
import { Notice } from "@/components/Ui/Notice"
import { OptionRow } from "@/components/Ui/OptionRow"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { TextField } from "@/components/Ui/TextField"
import { showToast } from "@/components/Ui/Toast"
import { updatePreferences, usePreference } from "@/stores/preferences"
import { applyDirection, requiresReload } from "@/utils/i18n/direction"
import {
  applyLocale,
  getActiveLocale,
  getDeviceLocale,
} from "@/utils/i18n/i18n"
import { LOCALE_NAMES, searchLocales, type Locale } from "@/utils/i18n/locales"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"
import { saveNavigationState } from "../navigation/savedState"
import { useRootNavigation } from "../navigation/useRootNavigation"

export function LanguageScreen({
  navigation,
}: ScreenProps<"Language">): ReactElement {
  const { t } = useTranslation()
  const { goBack } = useRootNavigation()
  const localeOverride = usePreference("localeOverride")
  const [query, setQuery] = useState("")
  const locales = searchLocales(query)

  async function selectLocale(selectedLocale: Locale | null): Promise<void> {
    const locale = selectedLocale ?? getDeviceLocale()
    try {
      await applyLocale(locale)
    } catch {
      return showToast({
        tone: "error",
        icon: "wifi-off",
        title: t("errors.unreachable"),
      })
    }
    // A later selection overtook this one while its strings were loading.
    if (getActiveLocale() !== locale) return
    updatePreferences({ localeOverride: selectedLocale })
    if (requiresReload(locale)) saveNavigationState(navigation.getState())
    await applyDirection(locale)
  }

  return (
    <Screen
      header={<StackHeader title={t("language.title")} onBack={goBack} />}
    >
      <TextField
        label={t("language.search")}
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
      />
      {query.trim() === "" && (
        <Section>
          <OptionRow
            title={t("language.device")}
            description={LOCALE_NAMES[getDeviceLocale()]}
            isSelected={localeOverride === null}
            onSelect={() => void selectLocale(null)}
          />
        </Section>
      )}
      {locales.length === 0 ?
        <Notice
          icon="search-x"
          title={t("language.noMatchTitle")}
          description={t("language.noMatchDescription")}
        />
      : <Section footer={t("language.machineTranslated")}>
          {locales.map((locale) => (
            <OptionRow
              key={locale}
              title={LOCALE_NAMES[locale]}
              isSelected={locale === localeOverride}
              onSelect={() => void selectLocale(locale)}
            />
          ))}
        </Section>
      }
    </Screen>
  )
}
