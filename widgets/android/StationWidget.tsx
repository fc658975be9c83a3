// The library calls components as plain functions, so the compiler must add no hook.
"use no memo"

import { RADIUS, THEMES } from "@/utils/theme"
import type { ReactElement } from "react"
import { FlexWidget } from "react-native-android-widget"
import type { GlanceEntry, GlanceStation } from "../summary"
import {
  Badge,
  Chip,
  Column,
  getColor,
  Item,
  Label,
  Row,
  Spacer,
  type Appearance,
} from "./parts"

/** The size in dp that each layout needs at a scale of 1. */
const NARROW_LAYOUT = { width: 176, height: 150 }
const WIDE_LAYOUT = { width: 330, height: 132 }
const WIDE_LAYOUT_MIN_WIDTH = 280
const MAX_SCALE = 1.5

export interface StationWidgetProps {
  entry: GlanceEntry
  isRightToLeft: boolean
  isDark: boolean
  width: number
  height: number
}

interface LayoutProps {
  appearance: Appearance
  entry: GlanceEntry
}

function Title({
  appearance,
  entry,
  variant,
}: LayoutProps & { variant: "title" | "heading" }): ReactElement {
  return (
    <Label
      appearance={appearance}
      text={entry.title}
      variant={variant}
      color={getColor(appearance, "onSurface")}
    />
  )
}

function Caption({ appearance, entry }: LayoutProps): ReactElement {
  return (
    <Label
      appearance={appearance}
      text={entry.caption}
      variant={entry.station ? "caption" : "body"}
      color={getColor(appearance, "onSurfaceVariant")}
      maxLines={entry.station ? 2 : 3}
    />
  )
}

// The layouts return arrays, because the library does not support fragments.

function renderPrompt(props: LayoutProps): ReactElement[] {
  return [
    <Badge key="badge" appearance={props.appearance} icon="paw-print" />,
    <Spacer key="spacer" />,
    <Title key="title" {...props} variant="heading" />,
    <Caption key="caption" {...props} />,
  ]
}

function renderNarrowLayout(
  props: LayoutProps,
  { status, battery, lastEvent }: GlanceStation,
): ReactElement[] {
  const { appearance } = props
  return [
    <Title key="title" {...props} variant="heading" />,
    <Chip key="status" appearance={appearance} item={status} />,
    <Spacer key="spacer" />,
    <Item key="battery" appearance={appearance} item={battery} />,
    <Item key="event" appearance={appearance} item={lastEvent} maxLines={2} />,
    <Caption key="caption" {...props} />,
  ]
}

function renderWideLayout(
  props: LayoutProps,
  { status, battery, lastEvent }: GlanceStation,
): ReactElement[] {
  const { appearance } = props
  return [
    <Row key="chips" appearance={appearance} style={{ width: "match_parent" }}>
      <Column appearance={appearance}>
        <Chip appearance={appearance} item={status} />
      </Column>
      <Chip appearance={appearance} item={battery} />
    </Row>,
    <Spacer key="upperSpacer" />,
    <Row key="name" appearance={appearance} style={{ width: "match_parent" }}>
      <Column appearance={appearance}>
        <Title {...props} variant="title" />
        <Item appearance={appearance} item={lastEvent} />
      </Column>
      <Badge appearance={appearance} icon="play" />
    </Row>,
    <Spacer key="lowerSpacer" />,
    <Caption key="caption" {...props} />,
  ]
}

export function StationWidget({
  entry,
  isRightToLeft,
  isDark,
  width,
  height,
}: StationWidgetProps): ReactElement {
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH
  const layout = isWide ? WIDE_LAYOUT : NARROW_LAYOUT
  const renderLayout = isWide ? renderWideLayout : renderNarrowLayout
  const appearance: Appearance = {
    theme: isDark ? THEMES.dark : THEMES.light,
    isRightToLeft,
    scale: Math.min(width / layout.width, height / layout.height, MAX_SCALE),
  }
  const props = { appearance, entry }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: isRightToLeft ? "flex-end" : "flex-start",
        flexGap: 2 * appearance.scale,
        padding: 13 * appearance.scale,
        borderRadius: RADIUS.card,
        backgroundGradient: {
          from: getColor(appearance, "surface"),
          to: getColor(appearance, "primaryContainer"),
          orientation: "TOP_BOTTOM",
        },
      }}
    >
      {entry.station ? renderLayout(props, entry.station) : renderPrompt(props)}
    </FlexWidget>
  )
}
