import { createDeferred } from "@/test/deferred"
import { ALERT_SETTINGS_KEY, cacheAlertSettings } from "../alerts"
import { createQueryClient } from "../queryClient"

test("settings from the socket supersede a request without an error", async () => {
  const queryClient = createQueryClient()
  const settings = { enabledTypes: ["bark"] }
  const request = queryClient.prefetchQuery({
    queryKey: ALERT_SETTINGS_KEY,
    queryFn: () => createDeferred().promise,
  })
  cacheAlertSettings(queryClient, settings)
  await request
  expect(queryClient.getQueryState(ALERT_SETTINGS_KEY)).toMatchObject({
    status: "success",
    data: settings,
  })
})
