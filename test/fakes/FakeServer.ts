import { noStoreBilling } from "@/services/billing"
import { installServices } from "@/services/services"
import axios, { AxiosError } from "axios"
import { createAccount, SERVER_URL, SESSION_DURATION_SEC } from "../fixtures"
import { FakeWebSocket } from "./FakeWebSocket"
import { createRoutes, Refusal } from "./routes"

const LATENCY_MS = 5

function createTimeoutError(config) {
  const isClarified = config.transitional?.clarifyTimeoutError
  return new AxiosError("timeout", isClarified ? "ETIMEDOUT" : "ECONNABORTED")
}

/** Answers the app's requests and sockets. It follows docs/protocol-server.md and needs fake timers. */
export class FakeServer {
  account = createAccount()
  stations = []
  pets = []
  isReachable = true
  /** The server's time minus the device's. */
  clockOffsetMs = 0
  requests = []
  /** A test may replace or add a handler. One that never settles causes a timeout. */
  routes = createRoutes(this)
  /** The reply to each type of socket message. A test may replace or add one. */
  replies = {
    ping: () => ({ type: "pong", serverTimeMs: this.getTimeMs() }),
    session_start: ({ sessionId, stationId }) => ({
      type: "session_started",
      sessionId,
      stationId,
      elapsedSec: 0,
      expiresInSec: SESSION_DURATION_SEC,
    }),
  }

  static install() {
    const server = new FakeServer()
    installServices({ serverUrl: SERVER_URL, billing: noStoreBilling })
    axios.defaults.adapter = (config) => server.handleRequest(config)
    FakeWebSocket.install((socket) => server.handleSocket(socket))
    return server
  }

  /** The device's newest socket. */
  get socket() {
    return FakeWebSocket.getLatest()
  }

  getRequests(route) {
    return this.requests.filter((request) => request.route === route)
  }

  refuseRoute(route, status, code, retryAfterSec) {
    this.routes[route] = () => {
      throw new Refusal(status, code, retryAfterSec)
    }
  }

  stallRoute(route) {
    this.routes[route] = () => new Promise(() => undefined)
  }

  restoreRoute(route) {
    this.routes[route] = createRoutes(this)[route]
  }

  /** Adds or replaces `station`, and sends its status to the device. */
  publishStation(station) {
    const index = this.stations.findIndex(({ id }) => id === station.id)
    this.stations[index === -1 ? this.stations.length : index] = station
    this.sendMessage({ type: "station_status", station })
  }

  removeStation(stationId) {
    this.stations = this.stations.filter(({ id }) => id !== stationId)
    this.sendMessage({ type: "station_removed", stationId })
  }

  /** Delivers `message` to the device's newest socket after the latency. */
  sendMessage(message) {
    const { socket } = this
    setTimeout(() => socket?.receiveMessage(message), LATENCY_MS)
  }

  private getTimeMs() {
    return Date.now() + this.clockOffsetMs
  }

  private handleSocket(socket) {
    socket.handleSend = (message) => {
      const reply = this.isReachable && this.replies[message.type]?.(message)
      if (reply) this.sendMessage(reply)
    }
    setTimeout(
      () =>
        this.isReachable ?
          socket.accept([], 3600, this.getTimeMs())
        : socket.closeFromServer(),
      LATENCY_MS,
    )
  }

  private handleRequest(config) {
    return new Promise((resolve, reject) => {
      if (config.timeout) {
        setTimeout(() => reject(createTimeoutError(config)), config.timeout)
      }
      setTimeout(
        () => this.createResponse(config).then(resolve, reject),
        LATENCY_MS,
      )
    })
  }

  private async createResponse(config) {
    if (!this.isReachable) throw new AxiosError("Network Error", "ERR_NETWORK")
    // An id is a path segment that ends in a number, such as "station-1".
    const id = config.url.match(/[^/]+-\d+/)?.[0]
    const path = (id ? config.url.replace(id, ":id") : config.url).replace(
      /clips\/[^/]+/,
      "clips/:clipId",
    )
    const request = {
      route: `${config.method.toUpperCase()} ${path}`,
      id,
      url: config.url,
      params: config.params,
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace("Bearer ", ""),
    }
    this.requests.push(request)
    if (!(request.route in this.routes)) {
      console.error(`FakeServer has no handler for ${request.route}`)
    }
    try {
      const body = await this.routes[request.route](request)
      return { status: 200, data: JSON.stringify(body), headers: {}, config }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      const response = { status: error.status, data: error.body, headers: {} }
      throw new AxiosError("Refused", "ERR_BAD_REQUEST", config, {}, response)
    }
  }
}
