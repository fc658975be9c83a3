import type { Station } from "@/api/schema"
import { useStations, useUpdateStation } from "@/api/stations"
import { useNextChangeText } from "@/components/Schedules/useNextChangeText"
import { Banner, type BannerProps } from "@/components/Ui/Banner"
import { useErrorToast } from "@/components/Ui/Toast"
import {
  useClockOffsetMs,
  useSocketStatus,
} from "@/components/Viewer/viewerContext"
import { useFormatDuration } from "@/utils/i18n/useFormatDuration"
import { useNow } from "@/utils/useNow"
import type { ParseKeys } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  findProblem,
  getQuietSinceMs,
  hasRecentSound,
  type StationProblem,
} from "./homeStatus"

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
  Exclude<StationProblem, "monitoringOff">,
  Pick<BannerProps, "tone" | "icon"> & { titleKey: ParseKeys }
>

const REFRESH_INTERVAL_MS = 5000

function MonitoringOffBanner({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const updateStation = useUpdateStation(station.id)
  const nextChangeText = useNextChangeText(station, useNow(REFRESH_INTERVAL_MS))
  return (
    <Banner
      tone="info"
      icon="ear-off"
      title={t("homeStatus.monitoringOff", { name: station.name })}
      description={nextChangeText}
      action={{
        label: t("homeStatus.turnOn"),
        onPress: () =>
          updateStation.mutate(
            { monitoring: true },
            { onError: showErrorToast },
          ),
      }}
    />
  )
}

function ProblemBanner({ station }: { station: Station }): ReactElement | null {
  const { t } = useTranslation()
  const problem = findProblem(station)
  if (!problem) return null
  if (problem === "monitoringOff")
    return <MonitoringOffBanner station={station} />

  const { titleKey, ...banner } = PROBLEM_BANNERS[problem]
  return <Banner {...banner} title={t(titleKey, { name: station.name })} />
}

function QuietBanner({
  stations,
  updatedAtMs,
}: {
  stations: Station[]
  updatedAtMs: number
}): ReactElement {
  const { t } = useTranslation()
  const formatDuration = useFormatDuration()
  // A time from before the update would put the start of listening in the future.
  const nowMs =
    Math.max(useNow(REFRESH_INTERVAL_MS), updatedAtMs) + useClockOffsetMs()
  const quietSinceMs = getQuietSinceMs(stations)
  if (quietSinceMs === null)
    return <Banner tone="neutral" icon="ear" title={t("homeStatus.starting")} />

  const noisyStation = stations.find((station) =>
    hasRecentSound(station, nowMs),
  )
  if (noisyStation) {
    const title = t("homeStatus.recentSound", { name: noisyStation.name })
    return <Banner tone="primary" icon="audio-lines" title={title} />
  }
  const quietSec = (nowMs - quietSinceMs) / 1000
  const title =
    quietSec < 60 ?
      t("homeStatus.quietNow")
    : t("homeStatus.quietFor", { duration: formatDuration(quietSec) })
  return <Banner tone="success" icon="leaf" title={title} />
}

/** Mounts with each new socket, which refetches the Stations. The cached ones can be hours old. */
function ConnectedBanners(): ReactElement | null {
  const {
    data = [],
    dataUpdatedAt,
    isError,
    isFetching,
    isFetchedAfterMount,
  } = useStations()
  const isCurrent = !isError && (isFetchedAfterMount || !isFetching)
  const stations = data.filter(({ locked }) => !locked)
  if (!isCurrent || stations.length === 0) return null
  if (!stations.some(findProblem))
    return <QuietBanner stations={stations} updatedAtMs={dataUpdatedAt} />
  return (
    <>
      {stations.map((station) => (
        <ProblemBanner key={station.id} station={station} />
      ))}
    </>
  )
}

/** Answers "can I leave?": what needs attention, or else how long all has been quiet. */
export function HomeStatusBanners(): ReactElement | null {
  return useSocketStatus() === "open" ? <ConnectedBanners /> : null
}
