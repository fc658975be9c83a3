import { captureLumaFrame } from "@/modules/media-capture"
import type { OpenLumaReader } from "./monitoringTypes"
import { getTrackReference } from "./trackReference"

export const openLumaReader: OpenLumaReader = (track, maxDimension) => ({
  readFrame: () => captureLumaFrame(getTrackReference(track), maxDimension),
  // Each capture attaches and detaches its own sink, so nothing stays open.
  close: () => undefined,
})
