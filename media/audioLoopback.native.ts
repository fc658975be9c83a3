import { createPeerConnection } from "./peerConnection"

function forwardCandidates(
  source: RTCPeerConnection,
  target: RTCPeerConnection,
): void {
  source.onicecandidate = ({ candidate }) => {
    // One unusable candidate must not fail the connection: others may work.
    if (candidate) target.addIceCandidate(candidate).catch(() => undefined)
  }
}

/**
 * Connects two peer connections inside the process, because WebRTC on Android records
 * only while a connection sends audio. Resolves to the function that closes them.
 */
export async function openAudioLoopback(): Promise<() => void> {
  const sender = createPeerConnection({})
  const receiver = createPeerConnection({})
  function closeLoopback(): void {
    sender.close()
    receiver.close()
  }

  try {
    forwardCandidates(sender, receiver)
    forwardCandidates(receiver, sender)
    // Fires during setRemoteDescription, so the track is muted before its first packet.
    receiver.ontrack = ({ track }) => {
      track.enabled = false
    }
    // An active sender starts the microphone without a track, so it outlives a camera restart.
    sender.addTransceiver("audio", { direction: "sendonly" })

    // In this order, each side has its remote description before the other gathers candidates.
    const offer = await sender.createOffer()
    await receiver.setRemoteDescription(offer)
    await sender.setLocalDescription(offer)
    const answer = await receiver.createAnswer()
    await sender.setRemoteDescription(answer)
    await receiver.setLocalDescription(answer)
    return closeLoopback
  } catch (error) {
    closeLoopback()
    throw error
  }
}
