import { SPACING } from "@/utils/theme"

export const TILE_GAP = SPACING.md
/** Fits a tile's chips and its not-live message. A grid that needs more room scrolls. */
const MIN_TILE_WIDTH = 200
const MIN_TILE_HEIGHT = 144
const ASPECT_RATIO = 16 / 9

export interface Size {
  width: number
  height: number
}

function divideLength(length: number, cellCount: number): number {
  return (length + TILE_GAP) / cellCount - TILE_GAP
}

/** Returns the largest tile size with which `tileCount` tiles fill `area` in wrapping rows. */
export function computeTileSize(tileCount: number, area: Size): Size {
  const widths = Array.from({ length: tileCount }, (_, index) => {
    const columnCount = index + 1
    const rowCount = Math.ceil(tileCount / columnCount)
    return Math.min(
      divideLength(area.width, columnCount),
      divideLength(area.height, rowCount) * ASPECT_RATIO,
    )
  })
  const width = Math.floor(Math.max(MIN_TILE_WIDTH, ...widths))
  const height = Math.floor(Math.max(MIN_TILE_HEIGHT, width / ASPECT_RATIO))
  return { width, height }
}
