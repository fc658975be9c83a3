// Fills a signed-in page's Library with files that are too slow, or impossible, to make through its screens.

import type { Page } from "@playwright/test"
import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { prepareStillFrame, prepareTone, TONE_DURATION_SEC } from "./fakeMedia"
import { OwnerApi } from "./ownerApi"
import type { TestServer } from "./testServer"

/** Stores the tone once for each of `names`. "m4a" is AAC, as phones record. */
export async function seedClips(
  page: Page,
  server: TestServer,
  names: string[],
  format: "wav" | "m4a" = "wav",
): Promise<void> {
  const directory = `${await getAccountDirectory(page, server)}/clips`
  const bytes = readFileSync(prepareTone(format))
  for (const [index, name] of names.entries()) {
    const id = randomUUID()
    const metadata = {
      version: 1,
      id,
      name,
      format,
      byteLength: bytes.length,
      durationSec: TONE_DURATION_SEC,
      createdAtMs: index,
    }
    await writeFiles(page, [`${directory}/${id}.${format}`], bytes)
    await writeFiles(
      page,
      [`${directory}/${id}.json`],
      Buffer.from(JSON.stringify(metadata)),
    )
  }
  await page.reload()
}

export async function seedSnapshots(
  page: Page,
  server: TestServer,
  timesMs: number[],
): Promise<void> {
  const directory = `${await getAccountDirectory(page, server)}/snapshots`
  const stationId = randomUUID()
  const paths = timesMs.map(
    (timeMs) => `${directory}/${timeMs}_${stationId}.jpg`,
  )
  await writeFiles(page, paths, readFileSync(prepareStillFrame()))
  await page.reload()
}

async function getAccountDirectory(
  page: Page,
  server: TestServer,
): Promise<string> {
  const { id } = await (await OwnerApi.create(server, page)).getAccount()
  return `accounts/${id}`
}

/** Writes `bytes` at each of `paths` in the database of services/fileStore.ts. */
async function writeFiles(
  page: Page,
  paths: string[],
  bytes: Buffer,
): Promise<void> {
  await page.evaluate(
    ({ keys, base64 }) =>
      new Promise((resolve, reject) => {
        const value = Uint8Array.from(atob(base64), (character) =>
          character.charCodeAt(0),
        )
        const request = indexedDB.open("sunpatch-files")
        request.onupgradeneeded = () =>
          request.result.createObjectStore("files")
        request.onerror = () => reject(request.error)
        request.onsuccess = () => {
          const transaction = request.result.transaction("files", "readwrite")
          for (const key of keys)
            transaction.objectStore("files").put(value, key)
          transaction.oncomplete = () => resolve(request.result.close())
          transaction.onabort = () => reject(transaction.error)
        }
      }),
    { keys: paths, base64: bytes.toString("base64") },
  )
}

export function listStoredPaths(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve, reject) => {
        const request = indexedDB.open("sunpatch-files")
        request.onerror = () => reject(request.error)
        request.onsuccess = () => {
          const keys = request.result
            .transaction("files")
            .objectStore("files")
            .getAllKeys()
          keys.onsuccess = () => resolve(keys.result)
          request.result.close()
        }
      }),
  )
}
