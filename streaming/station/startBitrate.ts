/** Enough for 360p with audio. At WebRTC's default of 300 kbps the encoder starts at 180p. */
const START_BITRATE_KBPS = 600

const START_BITRATE_PARAMETER = `x-google-start-bitrate=${START_BITRATE_KBPS}`
const VIDEO_CODEC_PATTERN = /^a=rtpmap:(\d+) (?:VP8|VP9|H264|AV1)\/90000/gm

/**
 * Sets the sender's initial bandwidth estimate through the video codecs of the
 * remote `sdp`; no API sets it. A WebRTC stack that does not know the parameter ignores it.
 */
export function addStartBitrate(sdp: string): string {
  let result = sdp
  for (const [codecLine, payloadType] of sdp.matchAll(VIDEO_CODEC_PATTERN)) {
    const prefix = `a=fmtp:${payloadType} `
    result =
      result.includes(prefix) ?
        result.replace(prefix, `${prefix}${START_BITRATE_PARAMETER};`)
      : result.replace(
          codecLine,
          `${codecLine}\r\n${prefix}${START_BITRATE_PARAMETER}`,
        )
  }
  return result
}
