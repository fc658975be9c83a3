import { FakeWebSocket } from "@/test/fakes/FakeWebSocket"
import { SocketClient } from "../SocketClient"

const URL = "wss://sunpatch.example.com/api/socket"

let client
let onUnauthorized
let random

const getSocket = () => FakeWebSocket.getLatest()
const getSocketCount = () => FakeWebSocket.instances.length
const getStatus = () => client.statusStore.getState()

/** Returns the time until the client creates its next socket. */
function measureNextAttemptMs() {
  const socketCount = getSocketCount()
  const startMs = Date.now()
  while (getSocketCount() === socketCount && jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer()
  }
  return Date.now() - startMs
}

function measureRetryDelayMs() {
  getSocket().closeFromServer()
  return measureNextAttemptMs()
}

beforeEach(() => {
  jest.useFakeTimers()
  random = jest.spyOn(Math, "random").mockReturnValue(0)
  FakeWebSocket.install()
  onUnauthorized = jest.fn()
  client = new SocketClient({ url: URL, token: "secret", onUnauthorized })
  client.start()
})

afterEach(() => {
  client.stop()
  random.mockRestore()
})

describe("connecting", () => {
  test("sends the token as a subprotocol and not in the URL", () => {
    expect(getSocket()).toMatchObject({
      url: URL,
      protocols: ["sunpatch", "bearer.secret"],
    })
  })

  test("emits open with the ICE servers already stored", () => {
    const handleOpen = jest.fn(() => client.iceServers)
    client.events.on("open", handleOpen)
    getSocket().accept([{ urls: ["stun:a"], username: null, credential: null }])
    expect(handleOpen).toHaveReturnedWith([{ urls: ["stun:a"] }])
  })

  test("discards a message while the socket is not open", () => {
    client.send({ type: "station_stop" })
    getSocket().accept()
    expect(getSocket().sentMessages).toEqual([])
  })

  test("is unreachable after an attempt that hangs for 10 s", () => {
    jest.advanceTimersByTime(10_000)
    expect(getStatus()).toBe("unreachable")
  })

  test("completes a handshake that waits in the server's queue for 40 s", () => {
    jest.advanceTimersByTime(40_000)
    FakeWebSocket.instances[0].accept()
    expect(getStatus()).toBe("open")
  })

  test("replaces an attempt that hangs for 45 s without a further delay", () => {
    expect(measureNextAttemptMs()).toBeCloseTo(45_000, -1)
  })

  test("keeps a recent attempt on verifyConnection", () => {
    jest.advanceTimersByTime(5000)
    client.verifyConnection()
    expect(getSocketCount()).toBe(1)
  })

  test("replaces an attempt that hangs for 10 s on verifyConnection", () => {
    jest.advanceTimersByTime(10_000)
    client.verifyConnection()
    expect(getSocketCount()).toBe(2)
  })

  test("limits a pending attempt to 10 s once a Session starts", () => {
    client.setSessionActive(true)
    expect(measureNextAttemptMs()).toBeCloseTo(10_000, -1)
  })

  test("counts the backoff from the start of a failed attempt", () => {
    jest.advanceTimersByTime(400)
    expect(measureRetryDelayMs()).toBe(600)
  })

  test("backs off to 15 s and continues", () => {
    expect(Array.from({ length: 6 }, measureRetryDelayMs)).toEqual([
      1000, 2000, 4000, 8000, 15_000, 15_000,
    ])
  })

  test("retries up to a quarter earlier at random", () => {
    random.mockReturnValue(1)
    expect(Array.from({ length: 5 }, measureRetryDelayMs)).toEqual([
      750, 1500, 3000, 6000, 11_250,
    ])
  })

  test("resets the backoff after a success", () => {
    Array.from({ length: 4 }, measureRetryDelayMs)
    getSocket().accept()
    expect(measureRetryDelayMs()).toBeLessThanOrEqual(1000)
  })

  test("skips the backoff on verifyConnection", () => {
    getSocket().closeFromServer()
    client.verifyConnection()
    expect(getSocketCount()).toBe(2)
  })

  test("probes at least every 2 s during a Session", () => {
    client.setSessionActive(true)
    const delaysMs = Array.from({ length: 8 }, measureRetryDelayMs)
    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(2000)
  })

  test("completes a 5 s handshake during a Session", () => {
    client.setSessionActive(true)
    FakeWebSocket.handleCreate = (socket) =>
      setTimeout(() => socket.isClosed || socket.accept(), 5000)
    const handleOpen = jest.fn()
    client.events.on("open", handleOpen)
    getSocket().closeFromServer()
    jest.advanceTimersByTime(20_000)
    expect(handleOpen).toHaveBeenCalled()
  })
})

describe("when open", () => {
  beforeEach(() => getSocket().accept())

  function answerPings() {
    const socket = getSocket()
    socket.handleSend = ({ type }) => {
      if (type !== "ping") return
      setTimeout(() => socket.receiveMessage({ type: "pong" }), 50)
    }
  }

  test("keeps a socket that answers its pings", () => {
    answerPings()
    jest.advanceTimersByTime(600_000)
    expect(getSocketCount()).toBe(1)
  })

  test("replaces a silent idle socket within 20 s", () => {
    expect(measureNextAttemptMs()).toBeLessThanOrEqual(20_000)
    expect(getSocketCount()).toBe(2)
  })

  test("replaces a silent socket within 5 s during a Session", () => {
    client.setSessionActive(true)
    getSocket().receiveMessage({ type: "pong" })
    expect(measureNextAttemptMs()).toBeLessThanOrEqual(5000)
    expect(getSocketCount()).toBe(2)
  })

  test("counts the backoff from the loss of the socket", () => {
    jest.advanceTimersByTime(5000)
    expect(measureRetryDelayMs()).toBe(1000)
  })

  test("does not report one lost socket as unreachable", () => {
    getSocket().closeFromServer(1012)
    expect(getStatus()).toBe("connecting")
  })

  test("ignores the socket that a network change replaced", () => {
    const oldSocket = getSocket()
    client.handleNetworkChange()
    getSocket().accept()
    oldSocket.closeFromServer(4409)
    expect([getSocketCount(), getStatus()]).toEqual([2, "open"])
  })

  test("requests new TURN credentials once, before they expire", () => {
    answerPings()
    jest.advanceTimersByTime(3_000_000)
    expect(getSocket().getSentMessages("ice_servers_request")).toHaveLength(1)
  })

  test("reports 4401 and does not reconnect", () => {
    getSocket().closeFromServer(4401)
    client.handleNetworkChange()
    jest.advanceTimersByTime(60_000)
    expect(onUnauthorized).toHaveBeenCalledTimes(1)
    expect(getSocketCount()).toBe(1)
  })

  test("does not take the socket back from another tab after 4409", () => {
    getSocket().closeFromServer(4409)
    client.handleNetworkChange()
    client.setSessionActive(true)
    jest.advanceTimersByTime(60_000)
    expect([getSocketCount(), getStatus()]).toEqual([1, "replaced"])
  })

  test("takes the socket back on verifyConnection after 4409", () => {
    getSocket().closeFromServer(4409)
    client.verifyConnection()
    getSocket().accept()
    expect(getStatus()).toBe("open")
  })

  test("leaves no socket or timer after stop", () => {
    client.stop()
    expect([getSocket().isClosed, jest.getTimerCount()]).toEqual([true, 0])
  })
})
