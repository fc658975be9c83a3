import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location"

const POSITION_TIMEOUT_MS = 20_000

export class LocationDeniedError extends Error {}

/** Asks for permission and returns a coarse position. Rejects with LocationDeniedError, or when there is no fix in time. */
export async function getDeviceLocation(): Promise<{
  latitude: number
  longitude: number
}> {
  const { status } = await requestForegroundPermissionsAsync()
  if (status !== PermissionStatus.GRANTED) {
    throw new LocationDeniedError(
      `The location permission has status=${status}`,
    )
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    )
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(({ coords }) => resolve(coords), reject)
      .finally(() => clearTimeout(timer))
  })
}
