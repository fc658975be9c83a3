import "react-native-gesture-handler/jestSetup"
import { format } from "node:util"

jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }))
jest.mock("zustand", () => require("./mocks/zustand"))

jest.mock("react-native-webrtc", () => require("./mocks/webrtc"))
jest.mock("react-native-fast-tflite", () => require("./mocks/tflite"))
jest.mock("expo-audio", () => require("./mocks/audio"))
jest.mock("expo-battery", () => require("./mocks/battery"))
jest.mock("expo-camera", () => require("./mocks/camera"))
jest.mock("expo-file-system", () => require("./mocks/fileSystem"))
jest.mock("expo-notifications", () => require("./mocks/notifications"))
jest.mock("expo-location", () => require("./mocks/location"))
jest.mock("expo-print", () => require("./mocks/print"))
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: "sent" })),
}))
jest.mock("expo-video", () => require("./mocks/video"))
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async () => undefined),
}))
jest.mock("expo-secure-store", () => require("./mocks/secureStore"))
jest.mock("@react-native-community/netinfo", () => require("./mocks/netInfo"))
jest.mock("@lodev09/react-native-true-sheet", () =>
  require("./mocks/trueSheet"),
)
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("expo-crypto", () => ({
  getRandomValues: require("node:crypto").randomFillSync,
}))
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}))
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }))
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(async () => undefined),
}))

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
)
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)

// A test that expects console output replaces the implementation with jest.spyOn.
let consoleMessages: string[] = []

beforeEach(() => {
  for (const level of ["error", "warn"] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(`console.${level}: ${format(...values)}`)
    })
  }
})

afterEach(() => {
  const messages = consoleMessages
  consoleMessages = []
  if (messages.length > 0) throw new Error(messages.join("\n\n"))
})
