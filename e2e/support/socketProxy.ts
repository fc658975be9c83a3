import type { Page, WebSocketRoute } from "@playwright/test"

export const SOCKET_URL_PATTERN = /\/api\/socket$/

/** Sits between a page and the server's socket, from the next page load on. */
export class SocketProxy {
  private isServerHidden = false
  private pageSocket: WebSocketRoute | undefined

  static async install(page: Page): Promise<SocketProxy> {
    const proxy = new SocketProxy()
    await page.routeWebSocket(SOCKET_URL_PATTERN, (socket) =>
      proxy.relayMessages(socket),
    )
    return proxy
  }

  /** Drops the server's messages and its close, while the page's socket appears healthy. */
  hideServer(): void {
    this.isServerHidden = true
  }

  /** Closes the page's socket. Its next one reaches the server. */
  async disconnect(): Promise<void> {
    await this.pageSocket?.close()
    this.isServerHidden = false
  }

  private relayMessages(pageSocket: WebSocketRoute): void {
    this.pageSocket = pageSocket
    const serverSocket = pageSocket.connectToServer()
    pageSocket.onMessage((message) => {
      if (!this.isServerHidden) serverSocket.send(message)
      else if (JSON.parse(String(message)).type === "ping") {
        pageSocket.send(
          JSON.stringify({ type: "pong", serverTimeMs: Date.now() }),
        )
      }
    })
    serverSocket.onMessage((message) => {
      if (!this.isServerHidden) pageSocket.send(message)
    })
    serverSocket.onClose((code, reason) => {
      if (!this.isServerHidden) void pageSocket.close({ code, reason })
    })
  }
}
