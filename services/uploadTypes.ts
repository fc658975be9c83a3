export interface UploadRequest {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
}

export interface UploadResponse {
  status: number
  body: string
}

/** Sends the file at `path` in the file store as the body of a PUT. Rejects without a response. */
export type UploadFile = (
  path: string,
  request: UploadRequest,
) => Promise<UploadResponse>
