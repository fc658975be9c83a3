import { installServices } from "@/services/services"
import { changeAppState } from "@/test/fakes/appState"
import { CELLULAR, changeNetwork } from "@/test/fakes/device"
import { FakeWebSocket } from "@/test/fakes/FakeWebSocket"
import { SERVER_URL } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import { createSocket, runSocket } from "../socket"

let client
let stopSocket

beforeEach(() => {
  resetState()
  installServices({ serverUrl: SERVER_URL })
  FakeWebSocket.install()
  client = createSocket("station", "secret")
  stopSocket = runSocket(client)
})

afterEach(() => stopSocket())

test("derives the socket's URL from the server's", () => {
  expect(FakeWebSocket.getLatest().url).toBe(
    "wss://sunpatch.example.com/api/socket",
  )
})

test("opens a new socket on a network change", () => {
  FakeWebSocket.getLatest().accept()
  changeNetwork(CELLULAR)
  expect(FakeWebSocket.instances).toHaveLength(2)
})

test("is unreachable at once when the network is lost", () => {
  FakeWebSocket.getLatest().accept()
  changeNetwork({ type: "none", isConnected: false, details: null })
  expect(client.statusStore.getState()).toBe("unreachable")
})

test("reconnects although the network is reported lost", () => {
  changeNetwork({ type: "none", isConnected: false, details: null })
  jest.advanceTimersByTime(2000)
  FakeWebSocket.getLatest().accept()
  expect(client.statusStore.getState()).toBe("open")
})

test("pings on a return to the foreground", () => {
  const socket = FakeWebSocket.getLatest()
  socket.accept()
  changeAppState("active")
  expect(socket.getSentMessages("ping")).toHaveLength(1)
})

// On Android, close() does nothing until the handshake has completed.
describe("when an abandoned attempt completes its handshake", () => {
  let abandonedSocket
  let currentSocket

  beforeEach(() => {
    abandonedSocket = FakeWebSocket.getLatest()
    abandonedSocket.close = jest.fn()
    changeNetwork(CELLULAR)
    currentSocket = FakeWebSocket.getLatest()
    currentSocket.accept()
    abandonedSocket.close.mockClear()
    abandonedSocket.accept()
  })

  test("closes it", () => {
    expect(abandonedSocket.close).toHaveBeenCalled()
  })

  test("reconnects after the server has replaced the current socket with it", () => {
    currentSocket.closeFromServer(4409)
    jest.advanceTimersByTime(1000)
    FakeWebSocket.getLatest().accept()
    expect(client.statusStore.getState()).toBe("open")
  })
})

test("reconnects when an abandoned attempt opens before the current socket's first message and replaces it", () => {
  const abandonedSocket = FakeWebSocket.getLatest()
  changeNetwork(CELLULAR)
  const currentSocket = FakeWebSocket.getLatest()
  abandonedSocket.accept()
  currentSocket.accept()
  currentSocket.closeFromServer(4409)
  jest.advanceTimersByTime(1000)
  FakeWebSocket.getLatest().accept()
  expect(client.statusStore.getState()).toBe("open")
})
