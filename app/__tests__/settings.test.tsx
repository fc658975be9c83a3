import {
  getButton,
  getHeading,
  getSheet,
  launchSignedIn,
  pressButton,
  pressControl,
  server,
} from "@/test/app"
import { createStation } from "@/test/fixtures"
import { screen } from "@testing-library/react-native"

beforeEach(async () => {
  await launchSignedIn([createStation(), createStation({ id: "station-2" })])
  await pressControl("tab", "Settings")
})

test("shows the account and its plan", () => {
  expect(screen.getByText("ada@example.com")).toBeOnTheScreen()
  expect(getHeading("You’re on Free")).toBeOnTheScreen()
})

test("changes the data saver", async () => {
  await pressButton("Data saver, Off")
  await pressControl("radio", "On mobile data")
  expect(getButton("Data saver, On mobile data")).toBeOnTheScreen()
})

test("changes the motion sensitivity of every Station", async () => {
  await pressButton("Motion sensitivity, Medium")
  await pressControl("radio", "High")
  expect(server.stations).toMatchObject([
    { motionSensitivity: "high" },
    { motionSensitivity: "high" },
  ])
})

test("opens Use as Station", async () => {
  await pressButton("Use as Station")
  expect(getButton("Pair this device")).toBeOnTheScreen()
})

describe("licences and credits", () => {
  beforeEach(() => pressButton("Licences and credits"))

  test("credit the typeface", () => {
    expect(screen.getByText(/^The Manrope Project Authors/)).toBeOnTheScreen()
  })

  test("show a package's copyright and terms", async () => {
    await pressButton("@babel/\u200bruntime")
    expect(
      getSheet().getByText(/Sebastian McKenzie.*Permission is hereby granted/s),
    ).toBeOnTheScreen()
  })
})
