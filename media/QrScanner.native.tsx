import { Camera, CameraView } from "expo-camera"
import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { QrScannerProps } from "./viewTypes"

export function QrScanner({
  onScan,
  onError,
}: QrScannerProps): ReactElement | null {
  const [isPermitted, setPermitted] = useState(false)
  const handleError = useEffectEvent(onError)

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) => {
      if (granted) setPermitted(true)
      else handleError()
    })
  }, [])

  if (!isPermitted) return null
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  )
}
