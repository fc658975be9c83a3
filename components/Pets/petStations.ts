import type { Pet, Station } from "@/api/schema"

/** A cached pet can still name a Station that has been removed; that counts as none. */
export function findPetStation(
  { stationId }: Pick<Pet, "stationId">,
  stations: Station[],
): Station | undefined {
  return stations.find(({ id }) => id === stationId)
}
