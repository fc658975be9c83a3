import { device } from "../fakes/device"

const getPermission = async () => ({ granted: device.hasCameraPermission })

export const CameraView = "CameraView"

export const Camera = {
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: jest.fn(getPermission),
}
