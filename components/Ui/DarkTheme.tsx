import { ThemeContext, THEMES } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"

/** Forces the dark theme, for everything drawn over or around video. */
export function DarkTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>
}
