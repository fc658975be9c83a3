// Browsers implement every Intl constructor that the app uses.
export const { RelativeTimeFormat } = Intl
