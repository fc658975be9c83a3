import type { Platform } from "@/api/schema"
import type { IconName } from "@/components/Ui/Icon"

export const PLATFORM_ICONS: Record<Platform, IconName> = {
  phone: "smartphone",
  tablet: "tablet",
  browser: "laptop",
}
