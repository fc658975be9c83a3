import { advancePageDate, readLocalStorage } from "./support/browserState"
import {
  confirmSheet,
  getButton,
  getField,
  getHeading,
  getRowButton,
  getStationCard,
  openStationDetails,
  openAccount,
  openTab,
  getOption,
  requestSignInCode,
} from "./support/flows"
import { OwnerApi, RESEND_DELAY_SEC } from "./support/ownerApi"
import { SocketProxy } from "./support/socketProxy"
import {
  expect,
  test as isolatedTest,
  sharedServerTest as test,
} from "./support/test"

function convertDigits(code: string, digits: string): string {
  return code.replace(/\d/g, (digit) => digits.charAt(Number(digit)))
}

const CODE_FORMATS: Record<string, (code: string) => string> = {
  "a space in the middle": (code) => `${code.slice(0, 3)} ${code.slice(3)}`,
  "Arabic-Indic digits": (code) => convertDigits(code, "٠١٢٣٤٥٦٧٨٩"),
  "full-width digits": (code) => convertDigits(code, "０１２３４５６７８９"),
}

test("accepts an email with capitals and surrounding spaces", async ({
  page,
  server,
  email,
}) => {
  await page.goto("/")
  await requestSignInCode(page, `  ${email.toUpperCase()} `)
  await getField(page, "Sign-in code").fill(await server.readSignInCode(email))
  await openTab(page, "Settings")

  await expect(page.getByText(email, { exact: true })).toBeVisible()
})

for (const [description, formatCode] of Object.entries(CODE_FORMATS)) {
  test(`accepts a code with ${description}`, async ({
    page,
    server,
    email,
  }) => {
    await page.goto("/")
    await requestSignInCode(page, email)
    await getField(page, "Sign-in code").fill(
      formatCode(await server.readSignInCode(email)),
    )

    await expect(getHeading(page, "Home")).toBeVisible()
  })
}

test("explains a refused code and keeps the form", async ({
  page,
  server,
  email,
}) => {
  await page.goto("/")
  await requestSignInCode(page, email)
  const code = await server.readSignInCode(email)
  const wrongCode = convertDigits(code, "1234567890")
  const codeField = getField(page, "Sign-in code")

  await codeField.fill(wrongCode)
  await expect(page.getByRole("alert")).toContainText(
    "That code is wrong or has expired",
  )
  await expect(codeField).toHaveValue(wrongCode)

  await codeField.fill(code)
  await expect(getHeading(page, "Home")).toBeVisible()
})

isolatedTest(
  "sends a new code after the countdown",
  async ({ page, server, email }) => {
    await page.clock.install()
    await page.goto("/")
    await requestSignInCode(page, email)
    await server.readSignInCode(email)
    await expect(
      page.getByRole("button", { name: "Send a new code in" }),
    ).toBeDisabled()

    await server.advanceClock(RESEND_DELAY_SEC)
    await advancePageDate(page, RESEND_DELAY_SEC)
    await getButton(page, "Send a new code").click()
    await expect(page.getByText("A new code is on its way.")).toBeVisible()
    await getField(page, "Sign-in code").fill(
      await server.readSignInCode(email),
    )

    await expect(getHeading(page, "Home")).toBeVisible()
  },
)

isolatedTest(
  "a toast leaves the Back button usable",
  async ({ page, server, email }) => {
    await page.clock.install()
    await page.goto("/")
    await requestSignInCode(page, email)
    await server.readSignInCode(email)
    await server.advanceClock(RESEND_DELAY_SEC)
    await advancePageDate(page, RESEND_DELAY_SEC)
    await getButton(page, "Send a new code").click()

    const toast = page.getByText("A new code is on its way.")
    const backBox = (await getButton(page, "Back").boundingBox())!
    await expect
      .poll(async () => (await toast.boundingBox())?.y)
      .toBeGreaterThan(backBox.y + backBox.height + 20)
  },
)

test("times out after 10 s and allows a retry", async ({ page, email }) => {
  let requestCount = 0
  await page.route("**/api/auth/code", async (route) => {
    requestCount += 1
    if (requestCount > 1) await route.continue()
  })
  await page.goto("/")
  const startedAtMs = performance.now()
  await requestSignInCode(page, email)

  await expect(page.getByRole("alert")).toContainText("That took too long")
  expect(performance.now() - startedAtMs).toBeGreaterThanOrEqual(10_000)

  await getButton(page, "Send me a code").click()
  await expect(getField(page, "Sign-in code")).toBeVisible()
})

test("returns to Sign-in when a request gets 401", async ({
  viewerPage,
  server,
}) => {
  const socketProxy = await SocketProxy.install(viewerPage)
  await viewerPage.reload()
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await ownerApi.addStation("Kitchen")
  await expect(getStationCard(viewerPage, "Kitchen")).toContainText("Offline")
  await openStationDetails(viewerPage, "Kitchen")
  await getRowButton(viewerPage, "Camera").click()
  socketProxy.hideServer()
  await ownerApi.signOut()

  await getOption(viewerPage, "Front camera").click()

  await expect(getField(viewerPage, "Email")).toBeVisible()
})

test("returns to Sign-in when the server revokes the socket", async ({
  viewerPage,
  server,
}) => {
  await (await OwnerApi.create(server, viewerPage)).signOut()

  await expect(getField(viewerPage, "Email")).toBeVisible()
})

test("clears the account's cached data on sign-out", async ({
  viewerPage,
  server,
  email,
}) => {
  await (await OwnerApi.create(server, viewerPage)).addStation("Kitchen")
  await expect.poll(() => readLocalStorage(viewerPage)).toContain("Kitchen")

  await openAccount(viewerPage)
  await getButton(viewerPage, "Sign out").click()
  await confirmSheet(viewerPage, "Sign out")

  await expect(getField(viewerPage, "Email")).toBeVisible()
  expect(await readLocalStorage(viewerPage)).not.toMatch(
    new RegExp(`Kitchen|ownerToken|${email}`),
  )
})
