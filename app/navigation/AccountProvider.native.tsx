import { ViewerProvider } from "@/components/Viewer/ViewerProvider"
import { GlanceSync } from "@/widgets/GlanceSync"
import type { ComponentProps, ReactElement } from "react"

/** On a phone, the account's data also feeds the widgets and watches. */
export function AccountProvider({
  token,
  children,
}: ComponentProps<typeof ViewerProvider>): ReactElement {
  return (
    <ViewerProvider token={token}>
      <GlanceSync token={token} />
      {children}
    </ViewerProvider>
  )
}
