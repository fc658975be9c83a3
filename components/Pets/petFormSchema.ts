import type { PetSize, Species } from "@/api/schema"
import { createTextSchema, nameFormSchema } from "@/utils/formSchemas"
import { boolean, string, type InferType } from "yup"

export const MAX_BREED_LENGTH = 60

export const petFormSchema = nameFormSchema.shape({
  species: string<Species>().required(),
  breed: createTextSchema(MAX_BREED_LENGTH),
  size: string<PetSize>().required(),
  brachycephalic: boolean().required(),
  stationId: string().nullable().defined(),
})

export type PetFormValues = InferType<typeof petFormSchema>
