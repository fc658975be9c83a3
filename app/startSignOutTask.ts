import { completeSignOuts } from "@/api/signOut"
import {
  getUnrevokedTokens,
  subscribeToUnrevokedTokens,
} from "@/stores/unrevokedTokens"
import * as BackgroundTask from "expo-background-task"
import { defineTask } from "expo-task-manager"

const TASK_NAME = "complete-sign-outs"
/** The shortest interval that Android allows. */
const RETRY_INTERVAL_MIN = 15

async function updateTaskRegistration(): Promise<void> {
  try {
    if (getUnrevokedTokens().length === 0) {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME)
    } else {
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: RETRY_INTERVAL_MIN,
      })
    }
  } catch (error) {
    console.warn(`Updating the registration of ${TASK_NAME} failed`, error)
  }
}

/** Completes a sign-out made without a connection while the app is in the background. Call it while the bundle loads. */
export function startSignOutTask(): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult
  defineTask(TASK_NAME, async () =>
    (await completeSignOuts()) ? Success : Failed,
  )
  subscribeToUnrevokedTokens(() => void updateTaskRegistration())
  void updateTaskRegistration()
}
