import { array, number, object, ref, string } from "yup"

export const scheduleFormSchema = object({
  stationId: string().required(),
  days: array(number().required()).min(1).required(),
  start: string().required(),
  end: string()
    .required()
    .notOneOf([ref("start")]),
})
