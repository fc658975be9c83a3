import type { Station } from "@/api/schema"
import { useUpdateStation } from "@/api/stations"
import { Banner, type BannerProps } from "@/components/Ui/Banner"
import { useErrorToast } from "@/components/Ui/Toast"
import { useSocketStatus } from "@/components/Viewer/viewerContext"
import { useFormatDuration } from "@/utils/i18n/useFormatDuration"
import { useNow } from "@/utils/useNow"
import type { ParseKeys } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { findLeastQuiet, findProblem, type StationProblem } from "./homeStatus"

const PROBLEM_BANNERS = {
  offline: { tone: "error", icon: "cloud-off", titleKey: "live.unreachable" },
  reconnecting: {
    tone: "warning",
    icon: "refresh-cw",
    titleKey: "live.connecting",
  },
  cannotSee: {
    tone: "warning",
    icon: "video-off",
    titleKey: "homeStatus.cannotSee",
  },
  monitoringOff: {
    tone: "info",
    icon: "ear-off",
    titleKey: "homeStatus.monitoringOff",
  },
  cannotHear: {
    tone: "warning",
    icon: "mic-off",
    titleKey: "homeStatus.cannotHear",
  },
  unplugged: {
    tone: "warning",
    icon: "unplug",
    titleKey: "homeStatus.unplugged",
  },
} as const satisfies Record<
  StationProblem,
  Pick<BannerProps, "tone" | "icon"> & { titleKey: ParseKeys }
>

const QUIET_REFRESH_INTERVAL_MS = 5000
/** Exceeds the refresh interval, so that the start of listening never reads as a recent sound. */
const CLOCK_TOLERANCE_SEC = 10

function ProblemBanner({ station }: { station: Station }): ReactElement | null {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const updateStation = useUpdateStation(station.id)
  const problem = findProblem(station)
  if (!problem) return null

  const { titleKey, ...banner } = PROBLEM_BANNERS[problem]
  const enableMonitoring = {
    label: t("homeStatus.turnOn"),
    onPress: () =>
      updateStation.mutate({ monitoring: true }, { onError: showErrorToast }),
  }
  return (
    <Banner
      {...banner}
      title={t(titleKey, { name: station.name })}
      action={problem === "monitoringOff" ? enableMonitoring : undefined}
    />
  )
}

function QuietBanner({ stations }: { stations: Station[] }): ReactElement {
  const { t } = useTranslation()
  const formatDuration = useFormatDuration()
  const nowMs = useNow(QUIET_REFRESH_INTERVAL_MS)
  const leastQuiet = findLeastQuiet(stations)
  if (!leastQuiet)
    return <Banner tone="neutral" icon="ear" title={t("homeStatus.starting")} />

  const quietSec = (nowMs - leastQuiet.quietSinceMs) / 1000
  if (quietSec < -CLOCK_TOLERANCE_SEC) {
    const title = t("homeStatus.recentSound", { name: leastQuiet.name })
    return <Banner tone="primary" icon="audio-lines" title={title} />
  }
  const title =
    quietSec < 60 ?
      t("homeStatus.quietNow")
    : t("homeStatus.quietFor", { duration: formatDuration(quietSec) })
  return <Banner tone="success" icon="leaf" title={title} />
}

/** Answers "can I leave?": what needs attention, or else how long all has been quiet. */
export function HomeStatusBanners({
  stations,
}: {
  stations: Station[]
}): ReactElement | null {
  const isCurrent = useSocketStatus() === "open"
  const activeStations = stations.filter(({ locked }) => !locked)
  if (!isCurrent || activeStations.length === 0) return null
  if (!activeStations.some(findProblem))
    return <QuietBanner stations={activeStations} />
  return (
    <>
      {activeStations.map((station) => (
        <ProblemBanner key={station.id} station={station} />
      ))}
    </>
  )
}
