import type { IconName } from "@/components/Ui/Icon"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { UpgradeButton } from "./UpgradeButton"

interface PremiumNoticeProps {
  icon: IconName
  title: string
  /** What the feature gives. */
  description: string
}

/** The locked state of a Premium screen. */
export function PremiumNotice(notice: PremiumNoticeProps): ReactElement {
  return (
    <Notice {...notice}>
      <UpgradeButton />
    </Notice>
  )
}
