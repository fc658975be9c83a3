import { createId } from "@/utils/ids"
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query"
import { useState } from "react"
import { deleteResource, sendRequest } from "./client"
import type { Schedule, ScheduleCreation, ScheduleRequest } from "./schema"
import { STATIONS_KEY } from "./stations"

/** Schedules are part of their Station, so a mutation stays pending until the Stations are current. */
function useRefetchStations(): () => Promise<void> {
  const queryClient = useQueryClient()
  return () => queryClient.invalidateQueries({ queryKey: STATIONS_KEY })
}

/** Replaces the schedule `scheduleId`, or creates one if it is undefined. */
export function useSaveSchedule(
  scheduleId: string | undefined,
): UseMutationResult<Schedule, Error, ScheduleRequest> {
  // Every attempt sends this id, so a retry after a timeout creates no second schedule.
  const [newScheduleId] = useState(createId)
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Schedule>(
        "owner",
        scheduleId === undefined ?
          {
            method: "POST",
            url: "/schedules",
            data: { ...data, id: newScheduleId } satisfies ScheduleCreation,
          }
        : { method: "PUT", url: `/schedules/${scheduleId}`, data },
      ),
    onSuccess: useRefetchStations(),
  })
}

export function useDeleteSchedule(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (scheduleId) => deleteResource(`/schedules/${scheduleId}`),
    onSuccess: useRefetchStations(),
  })
}
