// The library calls components as plain functions, so the compiler must add no hook.
"use no memo"

import type { IconName } from "@/components/Ui/Icon"
import { RADIUS, type ColorRole, type Theme } from "@/utils/theme"
import type { ReactElement } from "react"
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
} from "react-native-android-widget"
import { getGlyph } from "../items"
import type { GlanceItem, HexColor, ItemColors } from "../summary"

/** A widget has no React context, so every part receives this. */
export interface Appearance {
  theme: Theme
  /** The library always lays out from left to right, so the parts mirror themselves. */
  isRightToLeft: boolean
  /** Multiplies every size, so that the content grows with the widget. */
  scale: number
}

interface PartProps {
  appearance: Appearance
}

const TEXT_VARIANTS = {
  title: { size: 22, fontFamily: "Manrope_800ExtraBold", fontWeight: "800" },
  heading: { size: 17, fontFamily: "Manrope_800ExtraBold", fontWeight: "800" },
  body: { size: 12, fontFamily: "Manrope_600SemiBold", fontWeight: "600" },
  caption: { size: 11, fontFamily: "Manrope_600SemiBold", fontWeight: "600" },
} as const

export function getColor({ theme }: Appearance, role: ColorRole): HexColor {
  return theme[role] as HexColor
}

function getItemColors({ theme }: Appearance, item: GlanceItem): ItemColors {
  return theme.isDark ? item.darkColors : item.lightColors
}

export function Row({
  appearance,
  style,
  children,
}: PartProps & {
  style?: FlexWidgetStyle
  children: ReactElement[]
}): ReactElement {
  return (
    <FlexWidget
      style={{
        flexDirection: "row",
        alignItems: "center",
        flexGap: 5 * appearance.scale,
        ...style,
      }}
    >
      {appearance.isRightToLeft ? [...children].reverse() : children}
    </FlexWidget>
  )
}

/** In a Row, takes the width that its siblings leave, so that long text never displaces them. */
export function Column({
  appearance,
  children,
}: PartProps & { children: ReactElement | ReactElement[] }): ReactElement {
  const alignItems = appearance.isRightToLeft ? "flex-end" : "flex-start"
  return <FlexWidget style={{ flex: 1, alignItems }}>{children}</FlexWidget>
}

export function Spacer(): ReactElement {
  return <FlexWidget style={{ flex: 1 }} />
}

export function Label({
  appearance,
  text,
  variant,
  color,
  maxLines = 1,
}: PartProps & {
  text: string
  variant: keyof typeof TEXT_VARIANTS
  color: HexColor
  maxLines?: number
}): ReactElement {
  const { size, ...font } = TEXT_VARIANTS[variant]
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The bitmap cannot scroll, so scaled text would push the time of the update out of it.
      allowFontScaling={false}
      style={{
        ...font,
        color,
        fontSize: size * appearance.scale,
        textAlign: appearance.isRightToLeft ? "right" : "left",
      }}
    />
  )
}

function Glyph({
  glyph,
  size,
  color,
}: {
  glyph: string
  size: number
  color: HexColor
}): ReactElement {
  return (
    <TextWidget
      text={glyph}
      allowFontScaling={false}
      style={{ fontFamily: "lucide", fontSize: size, color }}
    />
  )
}

export function Item({
  appearance,
  item,
  maxLines,
  style,
}: PartProps & {
  item: GlanceItem
  maxLines?: number
  style?: FlexWidgetStyle
}): ReactElement {
  const color = getItemColors(appearance, item).content
  return (
    <Row appearance={appearance} style={style}>
      <Glyph glyph={item.glyph} size={14 * appearance.scale} color={color} />
      <Column appearance={appearance}>
        <Label
          appearance={appearance}
          text={item.label}
          variant="body"
          color={color}
          maxLines={maxLines}
        />
      </Column>
    </Row>
  )
}

export function Chip({
  appearance,
  item,
}: PartProps & { item: GlanceItem }): ReactElement {
  return (
    <Item
      appearance={appearance}
      item={item}
      style={{
        backgroundColor: getItemColors(appearance, item).container,
        borderRadius: RADIUS.card,
        paddingHorizontal: 8 * appearance.scale,
        paddingVertical: 4 * appearance.scale,
      }}
    />
  )
}

export function Badge({
  appearance,
  icon,
}: PartProps & { icon: IconName }): ReactElement {
  const size = 40 * appearance.scale
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: getColor(appearance, "primary"),
      }}
    >
      <Glyph
        glyph={getGlyph(icon)}
        size={size / 2}
        color={getColor(appearance, "onPrimary")}
      />
    </FlexWidget>
  )
}
