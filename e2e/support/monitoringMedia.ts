import path from "node:path"
import {
  FIXTURE_DIRECTORY,
  prepareStillFrame,
  runCachedFfmpeg,
} from "./fakeMedia"

export const SCENE_DURATION_SEC = 12
export const SOUND_PERIOD_SEC = 4

const SENSOR_NOISE = "noise=alls=12:allf=t"
/** The gain of the luma plane at time T and position X, Y. */
const LIGHTING_GAIN = [
  // The ceiling light goes off, which leaves a dark room, and on again.
  "if(between(T,1,3),0.15,1)",
  // A lamp lights one side of the room.
  "if(between(T,4,6),1+0.7*exp(-((X-520)^2+(Y-150)^2)/40000),1)",
  // The exposure ramps down and back.
  "if(gte(T,7),0.6+0.4*abs(T-9.5)/2.5,1)",
].join("*")

function createScene(filter: string): string {
  const input = ["-loop", "1", "-framerate", "5", "-i", prepareStillFrame()]
  const duration = ["-t", `${SCENE_DURATION_SEC}`]
  const graph = `${filter},${SENSOR_NOISE},format=yuv420p`
  return runCachedFfmpeg(
    [...input, ...duration, "-filter_complex", graph],
    "y4m",
  )
}

/** Returns the path of a still room under changing light and sensor noise. */
export function prepareLightingVideo(): string {
  return createScene(
    `geq=lum='min(255,lum(X,Y)*${LIGHTING_GAIN})':cb='cb(X,Y)':cr='cr(X,Y)'`,
  )
}

/** Returns the path of a still room that a small picture of the dog crosses, which changes 2% to 3% of the frame. */
export function prepareSmallMotionVideo(): string {
  const pet = "[copy]crop=300:220:170:60,scale=72:52[pet]"
  const position = `x='abs(t-${SCENE_DURATION_SEC / 2})*80':y=270`
  return createScene(`split[room][copy];${pet};[room][pet]overlay=${position}`)
}

/** Returns the path of a fixture's sound, once in each SOUND_PERIOD_SEC of a quiet room. */
export function prepareRoomSound(fixture: "bark.wav" | "meow.wav"): string {
  return mixIntoRoom(["-i", path.join(FIXTURE_DIRECTORY, fixture)])
}

/** Returns the path of a burst of noise, once in each SOUND_PERIOD_SEC of a quiet room. */
export function prepareAmbiguousSound(): string {
  return mixIntoRoom([
    "-f",
    "lavfi",
    "-i",
    "anoisesrc=d=0.8:c=brown:a=0.5:seed=2",
  ])
}

function mixIntoRoom(inputArgs: string[]): string {
  const room = `anoisesrc=d=${SOUND_PERIOD_SEC}:c=pink:a=0.005:seed=1`
  const mix =
    "[1]aresample=48000,adelay=2000[sound];[0][sound]amix=duration=first:normalize=0"
  return runCachedFfmpeg(
    ["-f", "lavfi", "-i", room, ...inputArgs, "-filter_complex", mix],
    "wav",
  )
}
