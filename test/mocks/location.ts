export const Accuracy = { Low: 2 }
export const PermissionStatus = { GRANTED: "granted", DENIED: "denied" }

export const requestForegroundPermissionsAsync = jest.fn(async () => ({
  status: "granted",
}))

export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 51.507351, longitude: -0.127758, accuracy: 900 },
}))
