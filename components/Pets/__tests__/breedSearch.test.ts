import english from "@/locales/en/common.json"
import { normalizeSearchText } from "@/utils/searchText"
import { BREEDS } from "../breeds"
import { findBreedByName, searchBreeds } from "../breedSearch"

const TRANSLATIONS = {
  "breeds.germanShepherd": "Deutscher Schäferhund",
  "breeds.whippet": "Mały chart",
  "breeds.beagle": "ビーグル",
  "breeds.akita": "أكيتا",
}
const translate = (key) =>
  TRANSLATIONS[key] ?? english.breeds[key.replace("breeds.", "")]
const searchIds = (query, species = "dog") =>
  searchBreeds(species, query, translate).map(({ id }) => id)

test("every id spells the breed's English name", () => {
  const ids = [...BREEDS.dog, ...BREEDS.cat].map(({ id }) => id)
  expect(ids.map(normalizeSearchText)).toEqual(
    ids.map((id) => normalizeSearchText(english.breeds[id])),
  )
})

test.each([
  ["SCHAFER", "germanShepherd"],
  ["german shep", "germanShepherd"],
  ["shepherd german", "germanShepherd"],
  ["bichon frise", "bichonFrise"],
  ["shih-tzu", "shihTzu"],
  ["maly", "whippet"],
  ["びーぐる", "beagle"],
  ["اكيتا", "akita"],
])("finds %j", (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId])
})

test("lists names that start with the query first", () => {
  expect(searchIds("bull").slice(0, 3)).toEqual([
    "bullTerrier",
    "bullmastiff",
    "englishBulldog",
  ])
})

test("searches only the species", () => {
  expect(searchIds("siberian", "cat")).toEqual(["siberian"])
})

test("identifies a breed only by its whole name", () => {
  expect(findBreedByName("dog", " PUG", translate).id).toBe("pug")
  expect(findBreedByName("dog", "Pug mix", translate)).toBeUndefined()
})
