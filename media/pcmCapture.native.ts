import { subscribeToMicrophone } from "./microphone"
import type { StartPcmCapture } from "./monitoringTypes"

const INT16_SCALE = 32_768

function convertToFloat32(samples: Int16Array): Float32Array {
  return new Float32Array(samples).map((sample) => sample / INT16_SCALE)
}

/** The native capture reads the phone's current input, which is also the source of `_track`. */
export const startPcmCapture: StartPcmCapture = async (_track, onSamples) =>
  subscribeToMicrophone((samples) => onSamples(convertToFloat32(samples)))
