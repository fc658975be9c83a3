import type { IconName } from "@/components/Ui/Icon"

export interface TimeRowProps {
  icon: IconName
  title: string
  description?: string
  /** "HH:mm". Empty while a browser's input is incomplete. */
  time: string
  onChange(time: string): void
}
