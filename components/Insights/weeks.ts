import dayjs from "dayjs"

const DATE_FORMAT = "YYYY-MM-DD"

/** The first and last local date of a week, as YYYY-MM-DD. */
export interface Week {
  start: string
  end: string
}

/** Returns the week `weekOffset` weeks after the one that contains `nowMs`. `firstWeekday` is 0 for Sunday. */
export function getWeek(
  nowMs: number,
  firstWeekday: number,
  weekOffset: number,
): Week {
  const today = dayjs(nowMs)
  const elapsedDayCount = (today.day() - firstWeekday + 7) % 7
  const start = today.add(weekOffset * 7 - elapsedDayCount, "day")
  return {
    start: start.format(DATE_FORMAT),
    end: start.add(6, "day").format(DATE_FORMAT),
  }
}
