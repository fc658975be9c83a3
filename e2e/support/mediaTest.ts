import type { Page } from "@playwright/test"
import { createLaunchOptions } from "./chromium"
import { prepareSmallFakeVideo, prepareTone } from "./fakeMedia"
import { installMediaProbe } from "./mediaProbe"
import { sharedServerTest, test } from "./test"

type Provide<Value> = (value: Value) => Promise<void>

async function provideProbedPage(
  page: Page,
  provide: Provide<Page>,
): Promise<void> {
  await installMediaProbe(page)
  await provide(page)
}

const fixtures: Parameters<typeof test.extend<object>>[0] = {
  launchOptions: ({}, provide) =>
    provide(
      createLaunchOptions({
        videoPath: prepareSmallFakeVideo(),
        audioPath: prepareTone(),
      }),
    ),
  viewerPage: ({ viewerPage }, provide) =>
    provideProbedPage(viewerPage, provide),
  stationPage: ({ stationPage }, provide) =>
    provideProbedPage(stationPage, provide),
}

/** `sharedServerTest` with a continuous tone as the microphone, and the media probe on both devices. */
export const mediaTest = sharedServerTest.extend<object>(fixtures)

/** `mediaTest` with its own server. */
export const isolatedMediaTest = test.extend<object>(fixtures)
