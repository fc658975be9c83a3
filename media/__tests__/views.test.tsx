import { device, resetDevice } from "@/test/fakes/device"
import { FakeMediaStream } from "@/test/fakes/FakeMediaStream"
import {
  fireEvent,
  render,
  renderAsync,
  screen,
} from "@testing-library/react-native"
import { AudioOutput } from "../AudioOutput"
import { QrScanner } from "../QrScanner"
import { VideoView } from "../VideoView"

beforeEach(resetDevice)

describe("VideoView", () => {
  const stream = new FakeMediaStream(["video"])

  test("passes the stream's URL and the fit to RTCView", () => {
    render(<VideoView stream={stream} fit="cover" />)
    expect(screen.root.props).toMatchObject({
      streamURL: stream.toURL(),
      objectFit: "cover",
    })
  })

  test("reports the video's size", () => {
    const onSizeChange = jest.fn()
    const size = { width: 720, height: 1280 }
    render(
      <VideoView stream={stream} fit="contain" onSizeChange={onSizeChange} />,
    )
    fireEvent(screen.root, "dimensionsChange", { nativeEvent: size })
    expect(onSizeChange).toHaveBeenCalledWith(size)
  })
})

describe("AudioOutput", () => {
  test("enables the track again after a mute", () => {
    const stream = new FakeMediaStream(["audio"])
    render(<AudioOutput stream={stream} isMuted />)
    screen.rerender(<AudioOutput stream={stream} isMuted={false} />)
    expect(stream.tracks[0].enabled).toBe(true)
  })

  test("mutes the stream of a replacement connection", () => {
    const stream = new FakeMediaStream(["audio"])
    render(<AudioOutput stream={new FakeMediaStream(["audio"])} isMuted />)
    screen.rerender(<AudioOutput stream={stream} isMuted />)
    expect(stream.tracks[0].enabled).toBe(false)
  })
})

describe("QrScanner", () => {
  test("reports the text of a QR code", async () => {
    const onScan = jest.fn()
    await renderAsync(<QrScanner onScan={onScan} onError={jest.fn()} />)
    fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "text" })
    expect(onScan).toHaveBeenCalledWith("text")
  })

  test("reports a denied permission and opens no camera", async () => {
    const onError = jest.fn()
    device.hasCameraPermission = false
    await renderAsync(<QrScanner onScan={jest.fn()} onError={onError} />)
    expect(onError).toHaveBeenCalledTimes(1)
    expect(screen.toJSON()).toBeNull()
  })

  test("reports a camera that fails to start", async () => {
    const onError = jest.fn()
    await renderAsync(<QrScanner onScan={jest.fn()} onError={onError} />)
    fireEvent(screen.root, "mountError", { message: "In use" })
    expect(onError).toHaveBeenCalledTimes(1)
  })
})
