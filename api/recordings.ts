import { getServices } from "@/services/services"
import { containsTime, type TimeRange } from "@/streaming/playback/coverage"
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { patchQueries } from "./cacheUpdates"
import { deleteResource, sendRequest } from "./client"
import type {
  Clip,
  Event,
  PlaybackToken,
  SegmentMessage,
  Timeline,
} from "./schema"

const TIMELINE_KEY = "timeline"
const CLIPS_KEY = ["savedClips"]
/** Half of a playback token's lifetime, so that a URL stays valid while its file plays. */
const TOKEN_STALE_TIME_MS = 300_000
/** Joining segments of different formats needs a full encode. */
const SAVE_CLIP_TIMEOUT_MS = 60_000

export function useTimeline(
  stationId: string,
  range: TimeRange,
): UseQueryResult<Timeline> {
  return useQuery({
    queryKey: [TIMELINE_KEY, stationId, range],
    queryFn: () =>
      sendRequest<Timeline>("owner", {
        url: `/stations/${stationId}/timeline`,
        params: range,
      }),
    // A day is large, and useless without the server that has its videos.
    meta: { isTransient: true },
  })
}

export async function refetchRecordings(
  queryClient: QueryClient,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [TIMELINE_KEY] }),
    queryClient.invalidateQueries({ queryKey: CLIPS_KEY }),
  ])
}

function updateTimelines(
  queryClient: QueryClient,
  stationId: string,
  update: (timeline: Timeline, range: TimeRange) => Timeline,
): void {
  patchQueries<Timeline>(
    queryClient,
    [TIMELINE_KEY, stationId],
    (timeline, queryKey) => update(timeline, queryKey[2] as TimeRange),
  )
}

export function cacheSegment(
  queryClient: QueryClient,
  { stationId, segment }: SegmentMessage,
): void {
  updateTimelines(queryClient, stationId, (timeline, range) => {
    const isInRange =
      segment.endMs > range.startMs && segment.startMs < range.endMs
    const segments = timeline.segments.filter(({ id }) => id !== segment.id)
    if (isInRange) segments.push(segment)
    return {
      ...timeline,
      segments: segments.sort((a, b) => a.startMs - b.startMs),
      latestEndMs: Math.max(timeline.latestEndMs ?? 0, segment.endMs),
    }
  })
}

export function cacheTimelineEvent(
  queryClient: QueryClient,
  { id, stationId, type, occurredAt }: Event,
): void {
  if (type === "offline" || type === "battery_low") return
  const timeMs = Date.parse(occurredAt)
  updateTimelines(queryClient, stationId, (timeline, range) => {
    const isKnown = timeline.events.some((event) => event.id === id)
    if (isKnown || !containsTime(range, timeMs)) return timeline
    const events = [...timeline.events, { id, type, timeMs }]
    return { ...timeline, events: events.sort((a, b) => a.timeMs - b.timeMs) }
  })
}

/** `scopePath` is what the token opens, and `videoPath` is a video within it. */
async function fetchSignedUrl(
  queryClient: QueryClient,
  scopePath: string,
  videoPath: string,
  isRenewed: boolean,
): Promise<string> {
  const { token } = await queryClient.fetchQuery({
    queryKey: ["playbackToken", scopePath],
    queryFn: () =>
      sendRequest<PlaybackToken>("owner", {
        method: "POST",
        url: `${scopePath}/playback-token`,
      }),
    staleTime: isRenewed ? 0 : TOKEN_STALE_TIME_MS,
    meta: { isTransient: true },
  })
  return `${getServices().serverUrl}${videoPath}/video.mp4?token=${token}`
}

export function fetchSegmentUrl(
  queryClient: QueryClient,
  stationId: string,
  segmentId: string,
  isRenewed: boolean,
): Promise<string> {
  const scopePath = `/stations/${stationId}/recordings`
  const videoPath = `${scopePath}/${segmentId}`
  return fetchSignedUrl(queryClient, scopePath, videoPath, isRenewed)
}

function getClipPath({
  stationId,
  id,
}: Pick<Clip, "stationId" | "id">): string {
  return `/stations/${stationId}/clips/${id}`
}

export function fetchClipUrl(
  queryClient: QueryClient,
  clip: Clip,
  isRenewed = false,
): Promise<string> {
  const path = getClipPath(clip)
  return fetchSignedUrl(queryClient, path, path, isRenewed)
}

export function useSavedClips(): UseQueryResult<Clip[]> {
  return useQuery({
    queryKey: CLIPS_KEY,
    queryFn: () => sendRequest<Clip[]>("owner", { url: "/clips" }),
    // No socket message reports another device's changes.
    staleTime: 0,
    meta: { isTransient: true },
  })
}

/** Repeating a request with the same `id` saves one clip. */
export function useSaveClip(): UseMutationResult<
  Clip,
  Error,
  Omit<Clip, "thumbnailUri">
> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: ({ startMs, endMs, ...ids }) =>
      sendRequest<Clip>("owner", {
        method: "PUT",
        url: getClipPath(ids),
        data: { startMs, endMs },
        timeout: SAVE_CLIP_TIMEOUT_MS,
      }),
    onSuccess: (clip) =>
      queryClient.setQueryData<Clip[]>(CLIPS_KEY, (clips = []) => [
        clip,
        ...clips.filter(({ id }) => id !== clip.id),
      ]),
  })
}

export function useDeleteClip(): UseMutationResult<void, Error, Clip> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (clip) => deleteResource(getClipPath(clip)),
    onSuccess: (_, clip) =>
      void queryClient.setQueryData<Clip[]>(CLIPS_KEY, (clips) =>
        clips?.filter(({ id }) => id !== clip.id),
      ),
  })
}
