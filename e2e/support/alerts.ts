import type { Page } from "@playwright/test"
import { randomUUID } from "node:crypto"
import type { Alert, ClientMessage, EventReportMessage } from "../../api/schema"
import { STATION_NAME } from "./flows"
import { OwnerApi } from "./ownerApi"
import type { TestServer } from "./testServer"

declare global {
  interface Window {
    stationSocket: WebSocket
    shownNotifications: Notification[]
  }
}

/** Returns what the server gave to its PushSender for the account `email`. */
export function listPushes(
  server: TestServer,
  email: string,
): Promise<Alert[]> {
  const query = new URLSearchParams({ email })
  return server.sendRequest("GET", `/api/dev/pushes?${query}`)
}

/** Collects the page's real Notifications in `shownNotifications`, from the next page load on. */
export async function recordNotifications(page: Page): Promise<void> {
  await page.addInitScript(`
    window.shownNotifications = []
    window.Notification = class extends Notification {
      constructor(...values) {
        super(...values)
        shownNotifications.push(this)
      }
    }`)
}

export function listNotifications(
  page: Page,
): Promise<Pick<Notification, "title" | "body" | "tag" | "silent">[]> {
  return page.evaluate(() =>
    window.shownNotifications.map(({ title, body, tag, silent }) => ({
      title,
      body,
      tag,
      silent,
    })),
  )
}

/** A Station with a socket and no camera, which reports exactly what a test tells it to. */
export class ScriptedStation {
  private constructor(private readonly page: Page) {}

  /** Pairs it with the account of `viewerPage`, and brings it online in the blank `page`. */
  static async start(
    server: TestServer,
    viewerPage: Page,
    page: Page,
  ): Promise<ScriptedStation> {
    const ownerApi = await OwnerApi.create(server, viewerPage)
    const { token } = await ownerApi.addStation(STATION_NAME)
    await page.goto(`${server.url}/api/health`)
    await page.evaluate(
      async (protocols) => {
        const socket = new WebSocket(
          `ws://${location.host}/api/socket`,
          protocols,
        )
        window.stationSocket = socket
        await new Promise((resolve) => (socket.onmessage = resolve))
      },
      ["sunpatch", `bearer.${token}`],
    )

    const station = new ScriptedStation(page)
    await station.sendMessage({
      type: "heartbeat",
      batteryPct: 86,
      charging: true,
      cameraAvailable: true,
      microphoneAvailable: true,
    })
    return station
  }

  reportEvent(eventType: EventReportMessage["eventType"]): Promise<void> {
    return this.sendMessage({
      type: "event",
      id: randomUUID(),
      eventType,
      confidence: 0.9,
      durationSec: 1,
      ageSec: 0,
    })
  }

  /** Resolves once the server has handled `message`, which the pong after it proves. */
  private async sendMessage(message: ClientMessage): Promise<void> {
    await this.page.evaluate(async (text) => {
      const socket = window.stationSocket
      socket.send(text)
      socket.send(JSON.stringify({ type: "ping" }))
      await new Promise<void>((resolve) => {
        socket.onmessage = ({ data }) => {
          if (JSON.parse(data).type === "pong") resolve()
        }
      })
    }, JSON.stringify(message))
  }
}
