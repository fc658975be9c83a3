import { startEchoServer } from "./lab/measureLink"
import { relayMessage } from "./lab/relayMessage"
import { expect, test } from "./lab/test"

const MESSAGE = "payload"

test.beforeEach(({ lab }) => startEchoServer(lab))

for (const transport of ["udp", "tcp", "tls"] as const) {
  test(`relays over ${transport} with valid credentials`, ({ lab }) => {
    expect(relayMessage(lab, MESSAGE, { transport })).toEqual({ echo: MESSAGE })
  })
}

test("refuses expired credentials", ({ lab }) => {
  const credentials = lab.turn.createCredentials(-60)

  expect(relayMessage(lab, MESSAGE, { credentials })).toEqual({
    failedRequest: "allocate",
    errorCode: 401,
  })
})

test("refuses credentials with a wrong signature", ({ lab }) => {
  const credentials = { ...lab.turn.createCredentials(), credential: "invalid" }

  expect(relayMessage(lab, MESSAGE, { credentials })).toEqual({
    failedRequest: "allocate",
    errorCode: 401,
  })
})

test("refuses to relay to a private address", ({ lab }) => {
  const peerAddress = lab.station.privateAddress

  expect(relayMessage(lab, MESSAGE, { peerAddress })).toEqual({
    failedRequest: "createPermission",
    errorCode: 403,
  })
})

test("keeps an allocation after its credentials expire", ({ lab }) => {
  const ttlSec = 5
  const credentials = lab.turn.createCredentials(ttlSec)
  const refreshTimeMs = Date.now() + (ttlSec + 3) * 1000

  expect(relayMessage(lab, MESSAGE, { credentials, refreshTimeMs })).toEqual({
    echo: MESSAGE,
  })
})
