export function getProductionServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
  if (!serverUrl) {
    throw new Error("EXPO_PUBLIC_SERVER_URL was not set when the app was built")
  }
  return serverUrl.replace(/\/+$/, "")
}
