import type { TrackReference } from "@/modules/media-capture"
import type { MediaStreamTrack as NativeTrack } from "react-native-webrtc"

const LOCAL_PEER_CONNECTION_ID = -1

export function getTrackReference(track: MediaStreamTrack): TrackReference {
  // react-native-webrtc has no public accessor for the connection that receives a track.
  const { id, remote, _peerConnectionId } = track as unknown as NativeTrack
  return {
    peerConnectionId: remote ? _peerConnectionId : LOCAL_PEER_CONNECTION_ID,
    trackId: id,
  }
}
