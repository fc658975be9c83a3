import { fileStore } from "./fileStore"
import type { UploadFile } from "./uploadTypes"

export const uploadFile: UploadFile = async (path, { url, ...request }) => {
  const bytes = (await fileStore.readFile(path)) as Uint8Array<ArrayBuffer>
  const response = await fetch(url, {
    ...request,
    method: "PUT",
    body: new Blob([bytes]),
    priority: "low",
  })
  return { status: response.status, body: await response.text() }
}
