import { pairingActions } from "@/stores/pairing"
import { getToken } from "@/stores/tokens"
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { device } from "@/test/fakes/device"
import { PAIRING_CODE, STATION_TOKEN } from "@/test/fakes/routes"
import { createStation } from "@/test/fixtures"
import { fireEvent, screen } from "@testing-library/react-native"
import { CameraView } from "expo-camera"
import { mediaDevices } from "react-native-webrtc"

const PAIRING_LINK = `sunpatch://pair?code=${PAIRING_CODE}`

async function openStationPair() {
  await launchApp()
  await pressButton("Use as Station")
}

async function scanText(data) {
  await pressButton("Scan QR code")
  fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data })
  await runAndSettle()
}

describe("Use as Station", () => {
  beforeEach(openStationPair)

  test("pairs with a typed code, and gets only a Station token", async () => {
    await enterText("Pairing code", "735 104")
    expect(getHeading("Set up this Station")).toBeOnTheScreen()
    expect([getToken("station"), getToken("owner")]).toEqual([
      STATION_TOKEN,
      null,
    ])
  })

  test("keeps a refused code and explains the refusal", async () => {
    await enterText("Pairing code", "111111")
    expect(
      screen.getByText(/Check the code on your other device/),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("111111")
  })

  test("explains a refusal at the Station limit", async () => {
    server.refuseRoute(
      "POST /pairing-codes/redeem",
      409,
      "station_limit_reached",
    )
    await enterText("Pairing code", PAIRING_CODE)
    expect(screen.getByText(/no room for another Station/)).toBeOnTheScreen()
  })

  test("pairs with a scanned code", async () => {
    await scanText(PAIRING_LINK)
    expect(getHeading("Set up this Station")).toBeOnTheScreen()
  })

  test("rejects another product's QR code without a request", async () => {
    await scanText("https://example.com/735104")
    expect(
      screen.getByText("That isn’t a Sunpatch pairing code."),
    ).toBeOnTheScreen()
    expect(server.requests).toEqual([])
  })

  test("suggests typing when the camera is denied", async () => {
    device.hasCameraPermission = false
    await pressButton("Scan QR code")
    expect(screen.getByText(/Type the digits instead/)).toBeOnTheScreen()
    expect(screen.queryByText(/will ask for the camera/)).toBeNull()
  })
})

describe("a pairing link", () => {
  beforeEach(() => launchApp(PAIRING_LINK))

  test("only fills in the code, under a warning", () => {
    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(
      PAIRING_CODE,
    )
    expect(screen.getByText(/^Whoever made this code/)).toBeOnTheScreen()
    expect(server.requests).toEqual([])
  })

  test("pairs after a confirmation", async () => {
    await pressButton("Pair this device")
    expect(getHeading("Set up this Station")).toBeOnTheScreen()
  })

  test("goes back to Sign-in", async () => {
    await pressButton("Back")
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })
})

describe("set-up", () => {
  beforeEach(async () => {
    await openStationPair()
    await enterText("Pairing code", PAIRING_CODE)
  })

  test("explains the permissions before it asks for them", () => {
    expect(screen.getByText("So you can see your pet")).toBeOnTheScreen()
    expect(mediaDevices.getUserMedia).not.toHaveBeenCalled()
  })

  test("saves the name and starts Station mode", async () => {
    await pressControl("radio", "Hallway")
    await pressButton("Start camera")
    expect(server.getRequests("PATCH /stations/:id")).toMatchObject([
      { token: STATION_TOKEN, body: { name: "Hallway" } },
      { body: { timeZone: expect.any(String) } },
    ])
    expect(getButton("Hold to exit")).toBeOnTheScreen()
  })

  test.each([
    ["  ", "Enter a name."],
    ["a".repeat(31), "Use at most 30 characters."],
  ])("rejects the name %j", async (name, message) => {
    await enterText("Name", name)
    await pressButton("Start camera")
    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})

describe("a paired device", () => {
  beforeEach(async () => {
    server.stations = [createStation()]
    pairingActions.storePairing(STATION_TOKEN, createStation())
    await openStationPair()
  })

  test("starts without a code", async () => {
    await pressButton("Start Station")
    expect(getButton("Hold to exit")).toBeOnTheScreen()
  })

  test("can remove its own Station", async () => {
    await pressButton("Remove Station")
    await pressSheetButton("Remove Station")
    expect(server.stations).toEqual([])
    expect(getButton("Pair this device")).toBeOnTheScreen()
  })
})
