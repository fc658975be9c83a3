import type { SoundModel } from "@/media/monitoringTypes"
import type { Detection } from "../events/EventDebouncer"
import { HOP_LENGTH, HOP_SEC, WINDOW_LENGTH } from "./WindowBuffer"

/** In the order of the model's outputs. */
const LABELS = ["bark", "meow", "crash"] as const
const MIN_LABEL_SCORE = 0.8
/** Between two windows that score less than this, no step is scored. */
const MIN_CANDIDATE_SCORE = 0.5
const STEPS_PER_HOP = 8
const STEP_LENGTH = HOP_LENGTH / STEPS_PER_HOP
const AVERAGED_STEP_COUNT = 5
const ZERO_SCORES = new Float32Array(LABELS.length)

/**
 * Labels consecutive windows. A sound's score varies with its offset in the window, so a label
 * needs a high average over several steps of that offset. training/ evaluates the same rule.
 */
export class SoundLabeller {
  private previousWindow: Float32Array = new Float32Array(WINDOW_LENGTH)
  /** The scores of the latest steps, oldest first. The last is `previousWindow`'s. */
  private recentScores = createUnscoredSteps(AVERAGED_STEP_COUNT - 1)

  constructor(private readonly model: SoundModel) {}

  /** Call this instead of `findLabel` for a window that must not be scored. */
  skipWindow(window: Float32Array): void {
    this.previousWindow = window
    this.recentScores = createUnscoredSteps(AVERAGED_STEP_COUNT - 1)
  }

  async findLabel(window: Float32Array): Promise<Detection | null> {
    const windowScores = await this.model.score(window)
    const previousScores = this.recentScores.at(-1)!
    const isCandidate =
      Math.max(...previousScores, ...windowScores) >= MIN_CANDIDATE_SCORE
    const intermediateScores =
      isCandidate ?
        await this.scoreIntermediateSteps(window)
      : createUnscoredSteps(STEPS_PER_HOP - 1)

    const scores = [...this.recentScores, ...intermediateScores, windowScores]
    this.previousWindow = window
    this.recentScores = scores.slice(STEPS_PER_HOP)

    const averages = LABELS.map((_, index) => findHighestAverage(scores, index))
    const confidence = Math.max(...averages)
    const type = LABELS[averages.indexOf(confidence)]
    return type && confidence >= MIN_LABEL_SCORE ?
        { type, confidence, durationSec: HOP_SEC }
      : null
  }

  /** Scores the windows that start between `previousWindow` and `window`. */
  private async scoreIntermediateSteps(
    window: Float32Array,
  ): Promise<Float32Array[]> {
    const samples = new Float32Array(HOP_LENGTH + WINDOW_LENGTH)
    samples.set(this.previousWindow)
    samples.set(window, HOP_LENGTH)
    const scores: Float32Array[] = []
    for (let start = STEP_LENGTH; start < HOP_LENGTH; start += STEP_LENGTH) {
      const stepWindow = samples.slice(start, start + WINDOW_LENGTH)
      scores.push(await this.model.score(stepWindow))
    }
    return scores
  }
}

function createUnscoredSteps(stepCount: number): Float32Array[] {
  return Array.from({ length: stepCount }, () => ZERO_SCORES)
}

/** Returns one label's highest average over AVERAGED_STEP_COUNT consecutive steps. */
function findHighestAverage(
  scores: Float32Array[],
  labelIndex: number,
): number {
  let highestSum = 0
  for (let end = AVERAGED_STEP_COUNT; end <= scores.length; end++) {
    const sum = scores
      .slice(end - AVERAGED_STEP_COUNT, end)
      .reduce((total, stepScores) => total + stepScores[labelIndex]!, 0)
    highestSum = Math.max(highestSum, sum)
  }
  return highestSum / AVERAGED_STEP_COUNT
}
