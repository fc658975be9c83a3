import type { ReactElement } from "react"
import type { NightEnhanceLayerProps } from "./viewTypes"

/**
 * Covers the video. Blending white in soft-light mode applies a gamma of about 0.5:
 * shadows brighten up to fourfold, and black and white stay as they are.
 */
export function NightEnhanceLayer(
  _props: NightEnhanceLayerProps,
): ReactElement {
  return (
    <div
      style={{
        position: "absolute",
        inset: 0,
        backgroundColor: "white",
        mixBlendMode: "soft-light",
        pointerEvents: "none",
      }}
    />
  )
}
