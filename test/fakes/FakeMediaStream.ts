let nextId = 1

export function createFakeTrack(kind) {
  const id = `${kind}-${nextId++}`
  return { id, kind, enabled: true, stop: jest.fn(), release: jest.fn() }
}

export class FakeMediaStream {
  id = `stream-${nextId++}`
  release = jest.fn()

  constructor(kinds = []) {
    this.tracks = kinds.map(createFakeTrack)
  }

  getTracks = () => this.tracks
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === "video")
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === "audio")
  toURL = () => this.id
}
