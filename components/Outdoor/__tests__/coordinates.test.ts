import * as fc from "fast-check"
import { formatCoordinates, parseCoordinates } from "../coordinates"

test.each([
  "52.52, 13.41",
  "52.520008,13.408954",
  " (52.52 13.41)\n",
  "52,52 13,41",
  "52,52, 13,41",
  "52,52; 13,41",
  "52,52,13,41",
  "52.52° N, 13.41° E",
  "n 52.52 e 13.41",
  `52°31'12.0"N 13°24'36.0"E`,
  "52° 31′ 12″ N, 13° 24′ 36″ E",
  "52º31.2'N 13º24.6'E",
  "٥٢٫٥٢، ١٣٫٤١",
  "５２．５２，１３．４１",
  "geo:52.52,13.41?z=12",
  "https://maps.example.com/place/@52.52,13.41,15z",
  "https://maps.example.com/?z=3&ll=52.52%2C13.41",
])("parses %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: 52.52, longitude: 13.41 })
})

test.each([
  "-33.45, -70.67",
  "−33,45 −70,67",
  "-33,45,-70,67",
  "33.45 S 70.67 W",
])("parses %j as south and west", (text) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: -33.45,
    longitude: -70.67,
  })
})

test.each([
  "",
  "Berlin",
  "52,52",
  "52.52",
  "1 2 3",
  "90.1, 13",
  "52, 180.1",
  "13.41 E, 52.52 N",
  "52.52 N, 13.41 O",
  "52°61'N 13°24'E",
])("refuses %j", (text) => {
  expect(parseCoordinates(text)).toBeNull()
})

test("refuses text of more than 2,000 characters", () => {
  expect(parseCoordinates("52.52, 13.41".padEnd(2000))).not.toBeNull()
  expect(parseCoordinates("52.52, 13.41".padEnd(2001))).toBeNull()
})

test("parses what it formats", () => {
  const createAngles = (limit) =>
    fc
      .integer({ min: -100 * limit, max: 100 * limit })
      .map((value) => value / 100)
  fc.assert(
    fc.property(createAngles(90), createAngles(180), (latitude, longitude) => {
      const location = { latitude, longitude }
      expect(parseCoordinates(formatCoordinates(location))).toEqual(location)
    }),
  )
})
