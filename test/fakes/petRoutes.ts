import { createInsights, createSafety } from "../petFixtures"

/** The handlers for pets, locations, Outdoor Safety and Insights. Pets are kept in `server.pets`. */
export function createPetRoutes(server) {
  const setLocation = (id, location) => {
    const station = { ...server.stations.find((s) => s.id === id), location }
    server.publishStation(station)
    return station
  }
  return {
    "GET /pets": () => server.pets,
    "POST /pets": ({ body }) => {
      server.pets.push({ ...body, id: `pet-${server.pets.length + 1}` })
      return server.pets.at(-1)
    },
    "PUT /pets/:id": ({ id, body }) =>
      Object.assign(
        server.pets.find((pet) => pet.id === id),
        body,
      ),
    "DELETE /pets/:id": ({ id }) => {
      server.pets = server.pets.filter((pet) => pet.id !== id)
    },
    "PUT /stations/:id/location": ({ id, body }) => setLocation(id, body),
    "DELETE /stations/:id/location": ({ id }) => setLocation(id, null),
    "GET /pets/:id/outdoor-safety": () => createSafety(["safe"]),
    "GET /insights": () => createInsights(),
  }
}
