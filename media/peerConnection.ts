export function createPeerConnection(
  configuration: RTCConfiguration,
): RTCPeerConnection {
  return new RTCPeerConnection(configuration)
}
