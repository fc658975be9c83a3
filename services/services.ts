import type { Billing } from "./billing"

/** What an entry point supplies to the app. */
export interface Services {
  /** The API's absolute base URL, without a trailing slash. */
  serverUrl: string
  billing: Billing
}

let installedServices: Services | undefined

export function installServices(services: Services): void {
  installedServices = services
}

export function getServices(): Services {
  if (!installedServices) {
    throw new Error("getServices() was called before installServices()")
  }
  return installedServices
}
