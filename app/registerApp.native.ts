import { startGlance } from "@/widgets/startGlance"
import { registerRootComponent } from "expo"
import type { ComponentType } from "react"

/** A phone also starts the widgets and watches, whose tasks run without the root component. */
export function registerApp(rootComponent: ComponentType): void {
  startGlance()
  registerRootComponent(rootComponent)
}
