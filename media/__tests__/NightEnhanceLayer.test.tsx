import { FakeMediaStream } from "@/test/fakes/FakeMediaStream"
import { render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { NightEnhanceLayer } from "../NightEnhanceLayer"

jest.mock("@/modules/media-capture/EnhancedVideoView", () => ({
  EnhancedVideoView: "EnhancedVideoView",
}))

const stream = new FakeMediaStream(["video"])
const [track] = stream.tracks
Object.assign(track, { remote: true, _peerConnectionId: 7 })

beforeEach(() => {
  render(<NightEnhanceLayer stream={stream} onFailure={jest.fn()} />)
})

if (Platform.OS === "android") {
  test("draws the remote track again through the native view", () => {
    expect(screen.root.props.track).toEqual({
      peerConnectionId: 7,
      trackId: track.id,
    })
  })
} else {
  test("covers the video with a white soft-light layer", () => {
    expect(screen.root).toHaveStyle({
      backgroundColor: "white",
      mixBlendMode: "soft-light",
    })
  })
}
