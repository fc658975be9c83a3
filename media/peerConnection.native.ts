import { RTCPeerConnection as NativePeerConnection } from "react-native-webrtc"

export function createPeerConnection({
  iceServers = [],
  bundlePolicy,
}: RTCConfiguration): RTCPeerConnection {
  const peerConnection = new NativePeerConnection({
    // Copied, because the constructor mutates each entry.
    iceServers: iceServers.map((server) => ({ ...server })),
    bundlePolicy,
  })
  // react-native-webrtc implements the subset of the DOM type that the app uses.
  return peerConnection as unknown as RTCPeerConnection
}
