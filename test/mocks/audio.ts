export const audioPlayer = {
  seekTo: jest.fn(async () => undefined),
  play: jest.fn(),
}

export const createAudioPlayer = jest.fn(() => audioPlayer)
