import { SPACING } from "@/utils/theme"

export const TILE_GAP = SPACING.md
/** Fits a tile's chips and its not-live message. A grid that needs more room scrolls. */
const MIN_TILE_SIZE = { width: 200, height: 168 }
const WIDEST_ASPECT_RATIO = 16 / 9
const TALLEST_ASPECT_RATIO = 4 / 3

export interface Size {
  width: number
  height: number
}

function fitTile(tileCount: number, columnCount: number, area: Size): Size {
  const rowCount = Math.ceil(tileCount / columnCount)
  const cellWidth = (area.width + TILE_GAP) / columnCount - TILE_GAP
  const cellHeight = (area.height + TILE_GAP) / rowCount - TILE_GAP
  const height = Math.min(cellHeight, cellWidth / TALLEST_ASPECT_RATIO)
  const width = Math.min(
    cellWidth,
    Math.max(height, MIN_TILE_SIZE.height) * WIDEST_ASPECT_RATIO,
  )
  return { width: Math.floor(width), height: Math.floor(height) }
}

/** Returns the largest tile size with which `tileCount` tiles fill `area` in wrapping rows. */
export function computeTileSize(tileCount: number, area: Size): Size {
  let best = fitTile(tileCount, 1, area)
  for (let columnCount = 2; columnCount <= tileCount; columnCount++) {
    const size = fitTile(tileCount, columnCount, area)
    const isLarger = size.width * size.height > best.width * best.height
    if (isLarger && size.width >= MIN_TILE_SIZE.width) best = size
  }
  return { ...best, height: Math.max(best.height, MIN_TILE_SIZE.height) }
}
