import { getToken, subscribeToTokens } from "@/stores/tokens"
import { i18n } from "@/utils/i18n/i18n"
import * as BackgroundTask from "expo-background-task"
import * as Notifications from "expo-notifications"
import { defineTask } from "expo-task-manager"
import { AppState } from "react-native"
import { publishGlance, refreshGlance } from "./publish"
import { readingEvents } from "./reading"
import { SURFACES } from "./surfaces"

const PERIODIC_TASK = "glance-periodic-refresh"
const PUSH_TASK = "glance-push-refresh"
/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const REFRESH_INTERVAL_MIN = 15

function defineBackgroundTasks(): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult
  defineTask(PERIODIC_TASK, async () =>
    (await refreshGlance()) ? Success : Failed,
  )
  const { NewData, NoData } = Notifications.BackgroundNotificationTaskResult
  defineTask(PUSH_TASK, async () =>
    (await refreshGlance()) ? NewData : NoData,
  )
}

/** A device without an account, such as a Station, is not woken. */
async function updateTaskRegistrations(): Promise<void> {
  try {
    if (getToken("owner") === null) {
      await BackgroundTask.unregisterTaskAsync(PERIODIC_TASK)
    } else {
      await Notifications.registerTaskAsync(PUSH_TASK)
      await BackgroundTask.registerTaskAsync(PERIODIC_TASK, {
        minimumInterval: REFRESH_INTERVAL_MIN,
      })
    }
  } catch (error) {
    console.warn("Updating the glance task registrations failed", error)
  }
}

function handleAccountChange(): void {
  void publishGlance()
  void updateTaskRegistrations()
}

/** Keeps the widgets and watches current. Call it while the bundle loads, because a background launch renders nothing. */
export function startGlance(): void {
  defineBackgroundTasks()
  for (const surface of SURFACES) {
    surface.listen?.({ publish: publishGlance, refresh: refreshGlance })
  }
  readingEvents.on("change", publishGlance)
  i18n.on("languageChanged", publishGlance)
  subscribeToTokens(handleAccountChange)
  // A widget comes into view when the app leaves it, and "Open Sunpatch to update" must hold.
  AppState.addEventListener("change", (state) => {
    if (state === "background" || state === "active") void refreshGlance()
  })
  handleAccountChange()
}
