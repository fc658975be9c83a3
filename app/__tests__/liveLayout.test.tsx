import { runAndSettle, server, setWindowSize } from "@/test/app"
import { createEvent } from "@/test/fixtures"
import { openLive, startVideo } from "@/test/live"
import { screen } from "@testing-library/react-native"

const EVENT_LABEL = "Barking · just now"

const publishBark = () =>
  runAndSettle(() =>
    server.sendMessage({
      type: "event",
      event: createEvent({ occurredAt: "2026-03-14T09:30:00Z" }),
    }),
  )

test("a small phone names an Event over a live picture", async () => {
  setWindowSize(320, 568)
  await startVideo(await openLive())
  await publishBark()
  expect(screen.getByText(EVENT_LABEL)).toBeOnTheScreen()
})

test("a small phone keeps an Event off the not-live message", async () => {
  setWindowSize(320, 568)
  await openLive()
  await publishBark()
  expect(screen.queryByText(EVENT_LABEL)).toBeNull()
})

test("a taller phone names an Event below the not-live message", async () => {
  await openLive()
  await publishBark()
  expect(screen.getByText(EVENT_LABEL)).toBeOnTheScreen()
})
