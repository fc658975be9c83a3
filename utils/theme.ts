import { createContext, useContext } from "react"
import { useWindowDimensions } from "react-native"

const LIGHT_THEME = {
  isDark: false,
  background: "#FAF6F0",
  surface: "#FFFFFF",
  surfaceContainer: "#F2EBE1",
  onSurface: "#221B14",
  onSurfaceVariant: "#6B5F53",
  outline: "#8F8274",
  outlineVariant: "#E6DDD0",
  primary: "#FFB43C",
  onPrimary: "#2A1B00",
  primaryContainer: "#FFEFD1",
  onPrimaryContainer: "#7A4A00",
  success: "#19703F",
  successContainer: "#DFF3E5",
  warning: "#96500A",
  warningContainer: "#FDEBD3",
  error: "#B3261E",
  errorContainer: "#FCE4E1",
  info: "#35599C",
  infoContainer: "#E4ECFA",
}

export type Theme = typeof LIGHT_THEME
export type ColorRole = Exclude<keyof Theme, "isDark">

const DARK_THEME: Theme = {
  isDark: true,
  background: "#13100D",
  surface: "#1F1A16",
  surfaceContainer: "#2B251F",
  onSurface: "#F6EFE6",
  onSurfaceVariant: "#B5A899",
  outline: "#7D7164",
  outlineVariant: "#3A322A",
  primary: "#FFB43C",
  onPrimary: "#2A1B00",
  primaryContainer: "#3D2C0E",
  onPrimaryContainer: "#FFD58F",
  success: "#6FD797",
  successContainer: "#15321F",
  warning: "#FFB86B",
  warningContainer: "#3D2810",
  error: "#FF9C92",
  errorContainer: "#421B17",
  info: "#A6C3FA",
  infoContainer: "#1B2944",
}

export const THEMES = { light: LIGHT_THEME, dark: DARK_THEME }

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Container and content roles for banners, chips and icon tiles. */
export const TONES = {
  primary: { container: "primaryContainer", content: "onPrimaryContainer" },
  neutral: { container: "surfaceContainer", content: "onSurface" },
  success: { container: "successContainer", content: "success" },
  warning: { container: "warningContainer", content: "warning" },
  error: { container: "errorContainer", content: "error" },
  info: { container: "infoContainer", content: "info" },
} as const satisfies Record<string, Record<string, ColorRole>>

export type Tone = keyof typeof TONES

/** Colours over video and pictures, the same in both themes. */
export const MEDIA_COLORS = {
  backdrop: "#000000",
  /** Keeps the dark theme's onSurface above 4.5:1 over a white picture. */
  control: "rgba(19, 16, 13, 0.72)",
  scrim: "rgba(10, 8, 6, 0.72)",
}

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const

export const RADIUS = {
  tile: 14,
  field: 16,
  card: 24,
  /** Fully round on one line of text, and clear of the text on several. */
  button: 30,
  full: 999,
} as const

export const MIN_TOUCH_SIZE = 44
export const CONTENT_WIDTH = { narrow: 520, wide: 1120 } as const

const WIDE_LAYOUT_MIN_WIDTH = 900

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH
}

const MAX_PHONE_LANDSCAPE_HEIGHT = 500

/** True for a phone on its side. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions()
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT
}

const MAX_SHORT_WINDOW_HEIGHT = 640

/** True for a small phone, which has no height to spare for decoration. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_WINDOW_HEIGHT
}
