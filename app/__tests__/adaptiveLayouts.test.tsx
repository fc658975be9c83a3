import { PetAvatar } from "@/components/Pets/PetAvatar"
import { PetRow } from "@/components/Pets/PetRow"
import { Icon } from "@/components/Ui/Icon"
import { updatePreferences } from "@/stores/preferences"
import {
  getButton,
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
  setWindowSize,
} from "@/test/app"
import { createStation } from "@/test/fixtures"
import { createPet, createSafety } from "@/test/petFixtures"
import { installStore, openUpgrade } from "@/test/upgrade"
import { applyLocale } from "@/utils/i18n/i18n"
import { render, screen } from "@testing-library/react-native"
import { ScrollView } from "react-native"

async function openPets(station = createStation()) {
  server.pets = [createPet()]
  await launchSignedIn([station])
  await pressControl("tab", "Pets")
}

async function openScheduleForm() {
  await launchSignedIn([createStation({ premium: true })])
  await pressControl("tab", "Settings")
  await pressButton("Schedules")
  await pressButton("Add a schedule")
}

function isInsideScrollView(element) {
  if (!element) return false
  return element.type === ScrollView || isInsideScrollView(element.parent)
}

test.each([
  [1, 1],
  [2, 0],
])("at a font scale of %d, a pet has %d avatars", async (fontScale, count) => {
  setWindowSize(390, 844, fontScale)
  await openPets()
  expect(screen.UNSAFE_queryAllByType(PetAvatar)).toHaveLength(count)
})

test.each([
  [1, "img"],
  [2, "listitem"],
])("at a font scale of %d, a forecast hour is %s", async (fontScale, role) => {
  setWindowSize(390, 844, fontScale)
  updatePreferences({ temperatureUnitOverride: "celsius" })
  server.routes["GET /pets/:id/outdoor-safety"] = () => createSafety(["safe"])
  await openPets(createStation({ location: { latitude: 52, longitude: 13 } }))
  await pressButton("Outdoor Safety")
  expect(screen.getByRole(role, { name: /^Now, Safe/ })).toBeOnTheScreen()
})

test.each([
  [390, 1, "14.28%"],
  [320, 1, "25%"],
  [390, 2, "25%"],
])(
  "at %d px and a font scale of %d, a weekday takes %s of its row",
  async (width, fontScale, minWidth) => {
    setWindowSize(width, 844, fontScale)
    await openScheduleForm()
    expect(screen.getByRole("checkbox", { name: "Monday" })).toHaveStyle({
      minWidth,
    })
  },
)

test.each([
  [390, 844, 1, false],
  [320, 568, 1, false],
  [390, 844, 2, true],
  [844, 390, 1, true],
])(
  "at %d by %d px and a font scale of %d, the purchase bar scrolls: %s",
  async (width, height, fontScale, expected) => {
    setWindowSize(width, height, fontScale)
    installStore()
    await openUpgrade()
    expect(isInsideScrollView(getButton("Subscribe"))).toBe(expected)
  },
)

test("a pet's traits run right to left after a breed in Latin letters", async () => {
  await applyLocale("ar")
  render(<PetRow pet={createPet({ breed: "Pug mix", breedId: null })} />)
  await runAndSettle()
  expect(screen.getByText(/^\u200fPug mix/)).toBeOnTheScreen()
})

test("the trend arrow is mirrored in a right-to-left locale", async () => {
  await applyLocale("ar")
  render(<Icon name="trending-up" />)
  await runAndSettle()
  expect(screen.toJSON().props.style).toContainEqual({
    transform: [{ scaleX: -1 }],
  })
})
