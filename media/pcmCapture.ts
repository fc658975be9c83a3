import { SAMPLE_RATE_HZ, type StartPcmCapture } from "./monitoringTypes"

/** Put there by scripts/copy-browser-runtime.js. */
const PROCESSOR_URL = "/runtime/pcmProcessor.worklet.js"
/** A sixth-order Butterworth low-pass at the model's highest band, against aliasing. */
const LOW_PASS_FREQUENCY_HZ = 7600
const LOW_PASS_RESONANCES_DB = [-5.72, -3.01, 5.72]

export const startPcmCapture: StartPcmCapture = async (track, onSamples) => {
  // The context keeps the device's rate, because Firefox refuses a microphone at any other.
  const context = new AudioContext({ latencyHint: "playback" })
  try {
    await context.audioWorklet.addModule(PROCESSOR_URL)
    const processor = new AudioWorkletNode(context, "pcm", {
      channelCount: 1,
      channelCountMode: "explicit",
      processorOptions: { outputSampleRate: SAMPLE_RATE_HZ },
    })
    processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      // A muted or ended track yields zeros, which are not a quiet room.
      if (track.readyState === "live" && !track.muted) onSamples(data)
    }

    let node: AudioNode = context.createMediaStreamSource(
      new MediaStream([track]),
    )
    for (const Q of LOW_PASS_RESONANCES_DB) {
      node = node.connect(
        new BiquadFilterNode(context, { frequency: LOW_PASS_FREQUENCY_HZ, Q }),
      )
    }
    // The processor's output is silent; some browsers run only nodes that reach the destination.
    node.connect(processor).connect(context.destination)
    return () => {
      processor.port.close()
      void context.close()
    }
  } catch (error) {
    void context.close()
    throw error
  }
}
