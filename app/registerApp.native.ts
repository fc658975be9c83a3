import { deleteSharedCopies } from "@/services/sharedCopies.native"
import { getToken, subscribeToTokens } from "@/stores/tokens"
import { startGlance } from "@/widgets/startGlance"
import { registerRootComponent } from "expo"
import type { ComponentType } from "react"
import { startSignOutTask } from "./startSignOutTask"

/** Deletes the copies that the previous launch left, and the account's at sign-out. */
function startSharedCopyCleanup(): void {
  deleteSharedCopies()
  subscribeToTokens(() => {
    if (getToken("owner") === null) deleteSharedCopies()
  })
}

/** A phone also starts the widgets and watches, whose tasks run without the root component. */
export function registerApp(rootComponent: ComponentType): void {
  startSharedCopyCleanup()
  startGlance()
  startSignOutTask()
  registerRootComponent(rootComponent)
}
