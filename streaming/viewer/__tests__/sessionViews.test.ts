import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import {
  advanceTime,
  client,
  connectAttempt,
  signalling,
  startVideo,
  STATION_ID,
} from "@/test/viewerClient"

const TILE_REQUEST = { isDataSaverActive: true, isVideoOnly: true }

let connection

const getWatchRequest = () => connection.channel.getSentMessages("watch").at(-1)
const getSession = () => client.sessionStore.getState().get(STATION_ID)

beforeEach(async () => {
  client.openSession(STATION_ID, "tile")
  connection = await connectAttempt()
  await startVideo(connection)
})

test("a tile requests a low bitrate and negotiates no audio", () => {
  expect(getWatchRequest()).toMatchObject(TILE_REQUEST)
  expect(connection.getTransceiver("audio").direction).toBe("inactive")
})

test("closing the only view ends the Session", () => {
  client.closeSession(STATION_ID, "tile")
  expect(connection.isClosed).toBe(true)
  expect(getSession()).toBeUndefined()
})

describe("with the player over the tile", () => {
  beforeEach(async () => {
    client.openSession(STATION_ID, "player")
    await advanceTime()
  })

  test("requests full quality and audio on the same connection and Session", () => {
    expect(getWatchRequest()).toMatchObject({
      isDataSaverActive: false,
      isVideoOnly: false,
    })
    expect(connection.getTransceiver("audio").direction).toBe("sendrecv")
    expect(FakePeerConnection.instances).toHaveLength(1)
    expect(signalling.getSentMessages("session_start")).toHaveLength(1)
  })

  test("the data saver still limits the player", () => {
    client.setDataSaverActive(true)
    expect(getWatchRequest().isDataSaverActive).toBe(true)
  })

  test("closing the player leaves the tile live", async () => {
    client.closeSession(STATION_ID, "player")
    await advanceTime(3000)
    expect(getWatchRequest()).toMatchObject(TILE_REQUEST)
    expect(getSession().store.getState().status).toBe("connected")
  })

  test("closing the tile leaves the player live", async () => {
    client.closeSession(STATION_ID, "tile")
    await advanceTime(3000)
    expect(getSession().store.getState().status).toBe("connected")
  })

  test("stopping the client ends the Session", () => {
    client.stop()
    expect(connection.isClosed).toBe(true)
  })
})
