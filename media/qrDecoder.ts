import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill"
import { Asset } from "expo-asset"

// The decoder's default location is a third-party CDN; the app serves its own copy.
const decoderAsset = Asset.fromModule(
  require("zxing-wasm/reader/zxing_reader.wasm"),
)
prepareZXingModule({ overrides: { locateFile: () => decoderAsset.uri } })

const detector = new BarcodeDetector({ formats: ["qr_code"] })

export async function decodeQrCode(
  video: HTMLVideoElement,
): Promise<string | null> {
  const [barcode] = await detector.detect(video)
  return barcode?.rawValue ?? null
}
