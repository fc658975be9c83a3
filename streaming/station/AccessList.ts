import type { AuthorizedViewer } from "@/api/schema"

interface AccessEntry {
  deviceName: string
  session: { id: string; expiresAtMs: number } | null
}

/**
 * The Viewer devices and Sessions that the server last authorized. Closing a socket
 * does not stop peer-to-peer media, so the Station checks every connection against it.
 */
export class AccessList {
  private readonly entries = new Map<string, AccessEntry>()

  constructor(viewers: AuthorizedViewer[], nowMs: number) {
    for (const { deviceId, deviceName, session } of viewers) {
      this.entries.set(deviceId, {
        deviceName,
        session: session && {
          id: session.id,
          expiresAtMs: nowMs + session.expiresInSec * 1000,
        },
      })
    }
  }

  hasDevice(deviceId: string): boolean {
    return this.entries.has(deviceId)
  }

  getDeviceName(deviceId: string): string {
    return this.entries.get(deviceId)?.deviceName ?? ""
  }

  hasSession(
    deviceId: string,
    sessionId: string | null,
    nowMs: number,
  ): boolean {
    const session = this.entries.get(deviceId)?.session
    return session?.id === sessionId && nowMs < session.expiresAtMs
  }

  hasAnySession(nowMs: number): boolean {
    return [...this.entries.values()].some(
      ({ session }) => session !== null && nowMs < session.expiresAtMs,
    )
  }
}
