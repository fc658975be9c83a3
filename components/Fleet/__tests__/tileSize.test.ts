import { computeTileSize, TILE_GAP } from "../tileSize"

test.each([
  ["a phone in portrait", 3, 358, 700, 1],
  ["a small phone", 3, 288, 480, 1],
  ["a phone in landscape", 3, 812, 300, 3],
  ["a phone in landscape", 2, 812, 300, 2],
  ["a desktop", 3, 1248, 716, 2],
])("%s fits %i tiles", (_, tileCount, width, height, columnCount) => {
  const size = computeTileSize(tileCount, { width, height })
  const rowCount = Math.ceil(tileCount / columnCount)
  expect(Math.floor((width + TILE_GAP) / (size.width + TILE_GAP))).toBe(
    columnCount,
  )
  expect(rowCount * (size.height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(
    height,
  )
})

test("tiles keep a readable size in an area that is too small", () => {
  expect(computeTileSize(3, { width: 288, height: 200 })).toEqual({
    width: 200,
    height: 144,
  })
})
