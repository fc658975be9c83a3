import { getButton, getHeading, openTab, signIn } from "./support/flows"
import { DEV_WEB_ROOT } from "./support/paths"
import {
  chooseStoreResult,
  openUpgrade,
  setFoundersSold,
  startFoundersPurchase,
} from "./support/storeFlows"
import { expect, test } from "./support/test"

const SUCCESS_TITLE = "Welcome, Founder"
const SOLD_OUT_TITLE = "Founders Lifetime has sold out"

test.use({ webRoot: DEV_WEB_ROOT })

test("one of two simultaneous buyers gets the last Founders plan, and the offer disappears", async ({
  viewerPage: firstBuyer,
  openDevice,
  server,
}) => {
  const [secondBuyer, bystander] = [await openDevice(), await openDevice()]
  await signIn(secondBuyer, server, "second@example.com")
  await signIn(bystander, server, "bystander@example.com")
  await setFoundersSold(server, 1999)
  await openTab(bystander, "Settings")
  await expect(bystander.getByText("1 of 2,000 left")).toBeVisible()
  const buyers = [firstBuyer, secondBuyer]
  for (const buyer of buyers) {
    await openUpgrade(buyer)
    await startFoundersPurchase(buyer)
  }

  await Promise.all(buyers.map((buyer) => chooseStoreResult(buyer, "success")))

  const titles = await Promise.all(
    buyers.map((buyer) =>
      getHeading(buyer, SUCCESS_TITLE)
        .or(getHeading(buyer, SOLD_OUT_TITLE))
        .textContent(),
    ),
  )
  expect([...titles].sort()).toEqual([SOLD_OUT_TITLE, SUCCESS_TITLE])
  const refusedBuyer = titles[0] === SOLD_OUT_TITLE ? firstBuyer : secondBuyer
  await expect(refusedBuyer.getByText("will refund")).toBeVisible()
  await getButton(refusedBuyer, "Back to plans").click()
  await expect(getButton(refusedBuyer, "Subscribe")).toBeVisible()
  await expect(refusedBuyer.getByText("Founders")).toHaveCount(0)
  await expect(bystander.getByText("Founders")).toHaveCount(0)
})

test("Restore recovers an interrupted purchase after a reload", async ({
  viewerPage,
}) => {
  await openUpgrade(viewerPage)
  await startFoundersPurchase(viewerPage)
  await chooseStoreResult(viewerPage, "interrupted")
  await expect(viewerPage.getByText("can’t confirm")).toBeVisible()

  await viewerPage.goto("/settings")
  await getButton(viewerPage, "Restore").click()

  await expect(
    getHeading(viewerPage, "You’re on Founders Lifetime"),
  ).toBeVisible()
})
