import { File, Paths } from "expo-file-system"
import type { UploadFile } from "./uploadTypes"

/** The system streams the file, so its bytes never pass through JavaScript. */
export const uploadFile: UploadFile = (path, { url, ...request }) =>
  new File(Paths.document, path).upload(url, {
    ...request,
    httpMethod: "PUT",
    // iOS may delay a background session, which would falsify the age in the URL.
    sessionType: "foreground",
  })
