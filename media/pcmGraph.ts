import { SAMPLE_RATE_HZ } from "./monitoringTypes"

/** Put there by scripts/copy-browser-runtime.js. */
const PROCESSOR_URL = "/runtime/pcmProcessor.worklet.js"
/** A sixth-order Butterworth low-pass at the model's highest band, against aliasing. */
const LOW_PASS_FREQUENCY_HZ = 7600
const LOW_PASS_RESONANCES_DB = [-5.72, -3.01, 5.72]

/** The browser's audio nodes that turn a source into 16 kHz chunks on `port`. */
interface PcmGraph {
  context: AudioContext
  input: AudioNode
  port: MessagePort
}

let graphPromise: Promise<PcmGraph> | null = null

async function createGraph(context: AudioContext): Promise<PcmGraph> {
  await context.audioWorklet.addModule(PROCESSOR_URL)
  const processor = new AudioWorkletNode(context, "pcm", {
    channelCount: 1,
    channelCountMode: "explicit",
    processorOptions: { outputSampleRate: SAMPLE_RATE_HZ },
  })
  // The processor's output is silent; some browsers run only nodes that reach the destination.
  processor.connect(context.destination)
  processor.port.start()

  let input: AudioNode = processor
  for (const Q of LOW_PASS_RESONANCES_DB) {
    const filter = new BiquadFilterNode(context, {
      frequency: LOW_PASS_FREQUENCY_HZ,
      Q,
    })
    filter.connect(input)
    input = filter
  }
  await context.suspend()
  return { context, input, port: processor.port }
}

/** The graph is created once, so that a later capture starts without the server. */
export function loadPcmGraph(): Promise<PcmGraph> {
  if (graphPromise) return graphPromise
  // The context keeps the device's rate, because Firefox refuses a microphone at any other.
  const context = new AudioContext({ latencyHint: "playback" })
  graphPromise = createGraph(context).catch((error: unknown) => {
    graphPromise = null
    void context.close()
    throw error
  })
  return graphPromise
}
