import { addStartBitrate } from "../startBitrate"

test("adds a parameter line to a video codec that has none", () => {
  expect(addStartBitrate("a=rtpmap:96 VP8/90000\r\n")).toMatch(
    /^a=rtpmap:96 VP8\/90000\r\na=fmtp:96 x-google-start-bitrate=\d+\r\n$/,
  )
})

test("keeps the existing parameters of a video codec", () => {
  const sdp = "a=rtpmap:102 H264/90000\r\na=fmtp:102 packetization-mode=1\r\n"
  expect(addStartBitrate(sdp)).toMatch(
    /a=fmtp:102 x-google-start-bitrate=\d+;packetization-mode=1\r\n$/,
  )
})

test("does not change audio and retransmission codecs", () => {
  const sdp = "a=rtpmap:111 opus/48000/2\r\na=rtpmap:97 rtx/90000\r\n"
  expect(addStartBitrate(sdp)).toBe(sdp)
})
