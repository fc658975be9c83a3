// Microsoft's Fluent Emoji, under the MIT licence.
import catFace from "@iconify-icons/fluent-emoji-flat/cat-face"
import dogFace from "@iconify-icons/fluent-emoji-flat/dog-face"
import type { ReactElement } from "react"
import { View } from "react-native"
import { SvgXml } from "react-native-svg"

const FACES = { dog: dogFace, cat: catFace }

export function PetFace({
  species,
  size,
}: {
  species: keyof typeof FACES
  size: number
}): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 32 32">${FACES[species].body}</svg>`}
        width={size}
        height={size}
      />
    </View>
  )
}
