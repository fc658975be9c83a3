import type { PetSize, Species } from "@/api/schema"
import type { ParseKeys } from "i18next"

type BreedNameKey = Extract<ParseKeys, `breeds.${string}`>

export interface Breed {
  /** The English name in camel case. The server stores it, so it never changes. */
  id: string
  nameKey: BreedNameKey
  size: PetSize
  brachycephalic: boolean
}

const FLAT_FACED = true

function createBreed(
  nameKey: BreedNameKey,
  size: PetSize,
  brachycephalic = false,
): Breed {
  return { id: nameKey.replace("breeds.", ""), nameKey, size, brachycephalic }
}

/** Sizes are relative to the species. A borderline breed has the traits that warn of heat earlier. */
export const BREEDS: Record<Species, Breed[]> = {
  dog: [
    createBreed("breeds.akita", "large"),
    createBreed("breeds.alaskanMalamute", "large"),
    createBreed("breeds.americanStaffordshireTerrier", "medium"),
    createBreed("breeds.australianCattleDog", "medium"),
    createBreed("breeds.australianShepherd", "medium"),
    createBreed("breeds.bassetHound", "medium"),
    createBreed("breeds.beagle", "medium"),
    createBreed("breeds.belgianMalinois", "large"),
    createBreed("breeds.berneseMountainDog", "large"),
    createBreed("breeds.bichonFrise", "small"),
    createBreed("breeds.borderCollie", "medium"),
    createBreed("breeds.bostonTerrier", "small", FLAT_FACED),
    createBreed("breeds.boxer", "large", FLAT_FACED),
    createBreed("breeds.brusselsGriffon", "small", FLAT_FACED),
    createBreed("breeds.bullTerrier", "medium"),
    createBreed("breeds.bullmastiff", "large", FLAT_FACED),
    createBreed("breeds.caneCorso", "large", FLAT_FACED),
    createBreed("breeds.cavalierKingCharlesSpaniel", "small", FLAT_FACED),
    createBreed("breeds.chihuahua", "small", FLAT_FACED),
    createBreed("breeds.chowChow", "medium", FLAT_FACED),
    createBreed("breeds.cockapoo", "small"),
    createBreed("breeds.cockerSpaniel", "medium"),
    createBreed("breeds.dachshund", "small"),
    createBreed("breeds.dalmatian", "large"),
    createBreed("breeds.dobermann", "large"),
    createBreed("breeds.englishBulldog", "medium", FLAT_FACED),
    createBreed("breeds.englishSpringerSpaniel", "medium"),
    createBreed("breeds.frenchBulldog", "small", FLAT_FACED),
    createBreed("breeds.germanShepherd", "large"),
    createBreed("breeds.germanShorthairedPointer", "large"),
    createBreed("breeds.goldenRetriever", "large"),
    createBreed("breeds.goldendoodle", "large"),
    createBreed("breeds.greatDane", "large"),
    createBreed("breeds.greyhound", "large"),
    createBreed("breeds.havanese", "small"),
    createBreed("breeds.jackRussellTerrier", "small"),
    createBreed("breeds.japaneseSpitz", "small"),
    createBreed("breeds.labradoodle", "large"),
    createBreed("breeds.labradorRetriever", "large"),
    createBreed("breeds.lhasaApso", "small", FLAT_FACED),
    createBreed("breeds.maltese", "small"),
    createBreed("breeds.miniaturePinscher", "small"),
    createBreed("breeds.miniaturePoodle", "small"),
    createBreed("breeds.miniatureSchnauzer", "small"),
    createBreed("breeds.newfoundland", "large"),
    createBreed("breeds.papillon", "small"),
    createBreed("breeds.pekingese", "small", FLAT_FACED),
    createBreed("breeds.pembrokeWelshCorgi", "small"),
    createBreed("breeds.pomeranian", "small"),
    createBreed("breeds.pug", "small", FLAT_FACED),
    createBreed("breeds.rottweiler", "large"),
    createBreed("breeds.saintBernard", "large"),
    createBreed("breeds.samoyed", "medium"),
    createBreed("breeds.shetlandSheepdog", "small"),
    createBreed("breeds.shibaInu", "small"),
    createBreed("breeds.shihTzu", "small", FLAT_FACED),
    createBreed("breeds.siberianHusky", "medium"),
    createBreed("breeds.staffordshireBullTerrier", "medium"),
    createBreed("breeds.standardPoodle", "large"),
    createBreed("breeds.toyPoodle", "small"),
    createBreed("breeds.westHighlandWhiteTerrier", "small"),
    createBreed("breeds.whippet", "medium"),
    createBreed("breeds.yorkshireTerrier", "small"),
  ],
  cat: [
    createBreed("breeds.abyssinian", "medium"),
    createBreed("breeds.americanShorthair", "medium"),
    createBreed("breeds.bengal", "medium"),
    createBreed("breeds.birman", "medium"),
    createBreed("breeds.britishShorthair", "medium", FLAT_FACED),
    createBreed("breeds.burmese", "medium", FLAT_FACED),
    createBreed("breeds.chartreux", "medium"),
    createBreed("breeds.cornishRex", "small"),
    createBreed("breeds.devonRex", "small"),
    createBreed("breeds.domesticLonghair", "medium"),
    createBreed("breeds.domesticShorthair", "medium"),
    createBreed("breeds.europeanShorthair", "medium"),
    createBreed("breeds.exoticShorthair", "medium", FLAT_FACED),
    createBreed("breeds.himalayan", "medium", FLAT_FACED),
    createBreed("breeds.maineCoon", "large"),
    createBreed("breeds.munchkin", "small"),
    createBreed("breeds.norwegianForestCat", "large"),
    createBreed("breeds.orientalShorthair", "medium"),
    createBreed("breeds.persian", "medium", FLAT_FACED),
    createBreed("breeds.ragdoll", "large"),
    createBreed("breeds.russianBlue", "medium"),
    createBreed("breeds.scottishFold", "medium", FLAT_FACED),
    createBreed("breeds.siamese", "medium"),
    createBreed("breeds.siberian", "large"),
    createBreed("breeds.sphynx", "medium"),
    createBreed("breeds.turkishAngora", "medium"),
  ],
}

export function getBreed(
  species: Species,
  id: string | null,
): Breed | undefined {
  return BREEDS[species].find((breed) => breed.id === id)
}
