import { useTheme } from "@/utils/theme"
// The dog and cat are Microsoft's Fluent Emoji, under the MIT licence.
import cat from "@iconify-icons/fluent-emoji-flat/cat"
import dog from "@iconify-icons/fluent-emoji-flat/dog"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { SvgXml } from "react-native-svg"

const DAY_COLORS = {
  wall: "#FFE7C0",
  floor: "#F5D5A0",
  pane: "#FFFFFF",
  sun: "#FFB43C",
  beam: "#FFFFFF",
  patch: "#FFF7DC",
}
const NIGHT_COLORS = {
  wall: "#33271A",
  floor: "#281E13",
  pane: "#4D3B22",
  sun: "#FFD58F",
  beam: "#8A6730",
  patch: "#5C4420",
}

function createSceneXml(colors: typeof DAY_COLORS): string {
  return `<svg viewBox="0 0 350 250" preserveAspectRatio="xMidYMid slice">
    <rect width="350" height="250" fill="${colors.wall}"/>
    <rect y="160" width="350" height="90" fill="${colors.floor}"/>
    <path d="M206 122h98l-28 60H140z" fill="${colors.beam}" opacity=".28"/>
    <path d="M92 180h196l-50 58H26z" fill="${colors.patch}"/>
    <rect x="206" y="26" width="98" height="98" rx="16" fill="${colors.pane}"/>
    <circle cx="279" cy="52" r="16" fill="${colors.sun}"/>
    <path d="M255 26v98M206 77h98" stroke="${colors.wall}" stroke-width="6"/>
    <g transform="translate(62 100) scale(3.7)">${dog.body}</g>
    <g transform="translate(188 134) scale(2.5)">${cat.body}</g>
  </svg>`
}

const SCENE_XML = {
  day: createSceneXml(DAY_COLORS),
  night: createSceneXml(NIGHT_COLORS),
}

/** A dog and a cat in a patch of sun. It fills its parent. */
export function RoomScene(): ReactElement {
  const xml = useTheme().isDark ? SCENE_XML.night : SCENE_XML.day
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  )
}
