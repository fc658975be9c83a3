import { NativeModules } from "react-native"

// The library's own JavaScript runs here, above a mock of its native module.
jest.unmock("react-native-webrtc")

NativeModules.WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
}

jest.spyOn(console, "log").mockImplementation()

const { createPeerConnection } = require("../peerConnection")

const TURN_SERVER = {
  urls: ["turn:turn.example.com"],
  username: "user",
  credential: "secret",
}

test("passes the ICE servers and the bundle policy to the native module", () => {
  const configuration = {
    iceServers: [TURN_SERVER],
    bundlePolicy: "max-bundle",
  }
  createPeerConnection(configuration)
  expect(
    NativeModules.WebRTCModule.peerConnectionInit,
  ).toHaveBeenLastCalledWith(
    expect.objectContaining(configuration),
    expect.any(Number),
  )
})

test("does not let the library mutate the caller's ICE servers", () => {
  const server = { ...TURN_SERVER, urls: "TURN:Turn.Example.com" }
  createPeerConnection({ iceServers: [server] })
  expect(server.urls).toBe("TURN:Turn.Example.com")
})
