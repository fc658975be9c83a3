// Runs in the page before the app, and records every RTCPeerConnection.

export interface CandidatePair {
  localType: RTCIceCandidateType
  remoteType: RTCIceCandidateType
  /** The transport to the TURN server, if the local candidate is relayed. */
  relayProtocol?: "udp" | "tcp" | "tls"
  roundTripTimeMs?: number
}

export interface MediaCounters {
  framesDecoded: number
  /** Grows only while the page plays the received audio. */
  audioEnergy: number
  mediaBytesReceived: number
  mediaBytesSent: number
  dataChannelBytesSent: number
}

export interface ConnectionStats extends MediaCounters {
  connectionState: RTCPeerConnectionState
  frameHeight?: number
  selectedPair?: CandidatePair
}

declare global {
  interface Window {
    readPeerConnectionStats(): Promise<ConnectionStats[]>
  }
}

// Weak references leave the page's memory use as it is without the probe.
const references = new Set<WeakRef<RTCPeerConnection>>()

window.RTCPeerConnection = new Proxy(window.RTCPeerConnection, {
  construct(target, args, newTarget) {
    const connection = Reflect.construct(target, args, newTarget)
    references.add(new WeakRef(connection))
    return connection
  },
})

window.readPeerConnectionStats = () =>
  Promise.all(listOpenConnections().map(readConnectionStats))

function listOpenConnections(): RTCPeerConnection[] {
  return [...references].flatMap((reference) => {
    const connection = reference.deref()
    if (connection && connection.signalingState !== "closed") return connection
    references.delete(reference)
    return []
  })
}

async function readConnectionStats(
  connection: RTCPeerConnection,
): Promise<ConnectionStats> {
  const report = await connection.getStats()
  const stats: ConnectionStats = {
    connectionState: connection.connectionState,
    framesDecoded: 0,
    audioEnergy: 0,
    mediaBytesReceived: 0,
    mediaBytesSent: 0,
    dataChannelBytesSent: 0,
  }
  report.forEach((entry) => {
    if (entry.type === "inbound-rtp") {
      stats.framesDecoded += entry.framesDecoded ?? 0
      stats.audioEnergy += entry.totalAudioEnergy ?? 0
      stats.mediaBytesReceived += entry.bytesReceived ?? 0
      stats.frameHeight ??= entry.frameHeight
    } else if (entry.type === "outbound-rtp") {
      stats.mediaBytesSent += entry.bytesSent ?? 0
    } else if (entry.type === "data-channel") {
      stats.dataChannelBytesSent += entry.bytesSent ?? 0
    } else if (entry.type === "transport" && entry.selectedCandidatePairId) {
      stats.selectedPair = readCandidatePair(
        report,
        entry.selectedCandidatePairId,
      )
    }
  })
  return stats
}

function readCandidatePair(
  report: RTCStatsReport,
  pairId: string,
): CandidatePair {
  const pair = report.get(pairId)
  const localCandidate = report.get(pair.localCandidateId)
  return {
    localType: localCandidate.candidateType,
    remoteType: report.get(pair.remoteCandidateId).candidateType,
    relayProtocol: localCandidate.relayProtocol,
    roundTripTimeMs:
      pair.currentRoundTripTime && pair.currentRoundTripTime * 1000,
  }
}
