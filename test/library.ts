import { saveClip } from "@/stores/comfortClips"
import { saveSnapshot } from "@/stores/snapshots"
import { launchSignedIn, pressControl } from "./app"
import {
  createAccount,
  createRecording,
  createStation,
  NOW_MS,
} from "./fixtures"

export const ACCOUNT_ID = createAccount().id

export const storeClip = (name) => saveClip(ACCOUNT_ID, name, createRecording())

export async function storeSnapshot(ageMs = 0) {
  jest.setSystemTime(NOW_MS - ageMs)
  const snapshot = await saveSnapshot(
    ACCOUNT_ID,
    createStation().id,
    Uint8Array.of(1),
  )
  jest.setSystemTime(NOW_MS)
  return snapshot
}

export async function openLibrary(section = "Snapshots") {
  await launchSignedIn([createStation()])
  await pressControl("tab", "Library")
  await pressControl("tab", section)
}
