/** The web app and the API share an origin, which the content security policy requires. */
export function getProductionServerUrl(): string {
  return `${window.location.origin}/api`
}
