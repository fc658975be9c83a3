import PolyfillPluralRules from "intl-pluralrules/plural-rules"

// The polyfill applies its rules to the formatted number, so a grouping separator
// ("1,003") selects the wrong form in Arabic and Romanian.
class PluralRules extends PolyfillPluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false }
    super(locales, ungroupedOptions)
  }
}

Object.assign(Intl, { PluralRules })
