import type { Theme } from "@/utils/theme"
import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui"
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers"
import { createWidget, type WidgetEnvironment } from "expo-widgets"
import type { ReactElement } from "react"
import type { SFSymbol } from "sf-symbols-typescript"
import type {
  GlanceEntry,
  GlanceItem,
  GlanceStation,
  ItemColors,
} from "../summary"
import { WIDGET_NAME } from "../surfaceTypes"

export interface StationWidgetProps {
  entry: GlanceEntry
  themes: { light: Theme; dark: Theme }
  /** Whether the summary's direction opposes the one that WidgetKit lays out in. */
  isMirrored: boolean
}

/**
 * The "widget" directive turns this function into a string that the widget
 * extension evaluates. It can reference only its parameters and @expo/ui under
 * its exported names: no other import, no hook, and no spread, which compiles
 * to a Babel helper. WidgetKit's placeholder passes empty props.
 */
function renderStationWidget(
  props: StationWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget"
  if (!props.entry) {
    return (
      <Image
        systemName="pawprint.fill"
        modifiers={[containerBackground("clear", "widget")]}
      />
    )
  }

  const entry = props.entry
  const isDark = environment.colorScheme === "dark"
  const theme = isDark ? props.themes.dark : props.themes.light
  const isLockScreen = environment.widgetFamily === "accessoryRectangular"
  const isMedium = environment.widgetFamily === "systemMedium"
  // The lock screen and a tinted home screen draw all in one colour, so a fill would hide its text.
  const isFullColor = environment.widgetRenderingMode === "fullColor"
  const alignment = props.isMirrored ? "trailing" : "leading"

  const applyColor = (color: string) =>
    foregroundStyle(
      isFullColor ? color : { type: "hierarchical", style: "primary" },
    )
  const applyFill = (color: string) => background(isFullColor ? color : "clear")
  const getColors = (item: GlanceItem): ItemColors =>
    isDark ? item.darkColors : item.lightColors

  const renderRow = (spacing: number, children: ReactElement[]) => (
    <HStack spacing={spacing}>
      {props.isMirrored ? children.slice().reverse() : children}
    </HStack>
  )

  const renderText = (
    text: string,
    size: number,
    color: string,
    maxLines: number,
  ) => (
    <Text
      modifiers={[
        size >= 14 ?
          font({ family: "Manrope-ExtraBold", weight: "heavy", size })
        : font({ family: "Manrope-SemiBold", weight: "semibold", size }),
        applyColor(color),
        lineLimit(maxLines),
        minimumScaleFactor(0.75),
        multilineTextAlignment(alignment),
      ]}
    >
      {text}
    </Text>
  )

  const renderItem = (item: GlanceItem, size: number, maxLines: number) =>
    renderRow(5, [
      <Image
        key="icon"
        systemName={item.symbol}
        modifiers={[
          font({ size: size - 1, weight: "semibold" }),
          applyColor(getColors(item).content),
        ]}
      />,
      renderText(item.label, size, getColors(item).content, maxLines),
    ])

  const renderChip = (item: GlanceItem, size: number) => (
    <HStack
      modifiers={[
        padding({ horizontal: isFullColor ? size - 4 : 0, vertical: size - 8 }),
        applyFill(getColors(item).container),
        clipShape(isFullColor ? "capsule" : "rectangle"),
      ]}
    >
      {renderItem(item, size, 1)}
    </HStack>
  )

  const renderBadge = (symbol: SFSymbol, size: number) => (
    <Image
      systemName={symbol}
      modifiers={[
        font({ size: size * 0.42 }),
        applyColor(theme.onPrimary),
        frame({ width: size, height: size }),
        applyFill(theme.primary),
        clipShape("circle"),
      ]}
    />
  )

  const renderTitle = (size: number) =>
    renderText(entry.title, size, theme.onSurface, 1)
  const renderCaption = (size: number) =>
    renderText(entry.caption, size, theme.onSurfaceVariant, 1)
  const spacer = <Spacer minLength={0} />

  const renderSmall = (station: GlanceStation) => [
    renderTitle(17),
    renderChip(station.status, 12),
    spacer,
    renderItem(station.battery, 12, 1),
    renderItem(station.lastEvent, 12, 2),
    renderCaption(11),
  ]

  const renderMedium = (station: GlanceStation) => [
    renderRow(4, [
      renderChip(station.status, 13),
      spacer,
      renderChip(station.battery, 13),
    ]),
    spacer,
    renderRow(4, [
      <VStack key="labels" alignment={alignment} spacing={1}>
        {renderTitle(22)}
        {renderItem(station.lastEvent, 13, 1)}
      </VStack>,
      spacer,
      renderBadge("play.fill", 44),
    ]),
    spacer,
    renderCaption(12),
  ]

  const renderLockScreen = (station: GlanceStation) => [
    renderRow(2, [renderTitle(14), spacer, renderItem(station.battery, 12, 1)]),
    renderItem(station.status, 12, 1),
    renderItem(station.lastEvent, 12, 1),
    renderCaption(11),
  ]

  const renderPrompt = () =>
    isLockScreen ?
      [renderTitle(14), renderText(entry.caption, 12, theme.onSurface, 3)]
    : [
        renderBadge("pawprint.fill", 40),
        spacer,
        renderTitle(isMedium ? 22 : 17),
        renderText(entry.caption, 13, theme.onSurfaceVariant, 3),
      ]

  const renderContent = () => {
    if (!entry.station) return renderPrompt()
    if (isLockScreen) return renderLockScreen(entry.station)
    return isMedium ? renderMedium(entry.station) : renderSmall(entry.station)
  }

  return (
    <VStack
      alignment={alignment}
      spacing={isLockScreen ? 0 : 2}
      modifiers={[
        padding({ all: isLockScreen ? 0 : 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
        containerBackground(
          isLockScreen ? "clear" : (
            {
              type: "linearGradient",
              colors: [theme.surface, theme.primaryContainer],
              startPoint: { x: 0.5, y: 0 },
              endPoint: { x: 0.5, y: 1 },
            }
          ),
          "widget",
        ),
        widgetURL(entry.url),
        accessibilityElement("ignore"),
        accessibilityLabel(entry.accessibilityLabel),
      ]}
    >
      {renderContent()}
    </VStack>
  )
}

export const stationWidget = createWidget(WIDGET_NAME, renderStationWidget)
