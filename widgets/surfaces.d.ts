import type { Surface } from "./surfaceTypes"

/** Implemented by surfaces.ios.ts and surfaces.android.ts, whose libraries each load on one system only. */
export const SURFACES: Surface[]
