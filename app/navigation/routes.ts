import type {
  LinkingOptions,
  NavigatorScreenParams,
} from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type TabParamList = {
  Home: undefined
  Events: undefined
  Library:
    | {
        section: "snapshots" | "recordings" | "clips"
        stationId?: string
        /** With `stationId`, opens the recording of the Event at this time. */
        eventTimeMs?: number
      }
    | undefined
  Pets: undefined
  Settings: undefined
}

/** The screens of a signed-in owner. */
export type ViewerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Pair: undefined
  Live: { stationId: string }
  Fleet: undefined
  StationDetails: { stationId: string }
  Snapshot: { snapshotId: string }
  RecordClip: undefined
  SavedClips: undefined
  SavedClip: { clipId: string }
  Alerts: undefined
  AddPet: undefined
  EditPet: { petId: string }
  OutdoorSafety: undefined
  Insights: undefined
  Upgrade: undefined
  Account: undefined
  Licenses: undefined
  Schedules: undefined
  ScheduleForm: { scheduleId: string } | undefined
}

export type RootParamList = {
  Viewer: NavigatorScreenParams<ViewerParamList> | undefined
  SignIn: undefined
  VerifyCode: undefined
  Language: undefined
  StationPair: { code?: string } | undefined
  StationSetup: undefined
  StationMode: undefined
}

/** An action bubbles up to the navigator that has the route, so screens can name any route. */
type AllParamList = RootParamList & ViewerParamList & TabParamList

export type ScreenProps<Name extends keyof AllParamList> =
  NativeStackScreenProps<AllParamList, Name>

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ["sunpatch://"],
  config: {
    screens: {
      Viewer: {
        initialRouteName: "Tabs",
        screens: {
          Tabs: {
            screens: {
              Home: "",
              Events: "events",
              Library: { path: "library", parse: { eventTimeMs: Number } },
              Pets: "pets",
              Settings: "settings",
            },
          },
          Pair: "stations/add",
          Alerts: "settings/alerts",
          AddPet: "pets/add",
          EditPet: "pets/:petId",
          OutdoorSafety: "outdoor-safety",
          Insights: "insights",
          Upgrade: "upgrade",
          Account: "settings/account",
          Licenses: "settings/licenses",
          Schedules: "schedules",
          ScheduleForm: "schedules/edit",
          Snapshot: "library/snapshot",
          RecordClip: "library/record",
          SavedClips: "library/saved-clips",
          SavedClip: "library/saved-clips/:clipId",
          Fleet: "fleet",
          Live: "stations/:stationId/live",
          StationDetails: "stations/:stationId",
        },
      },
      SignIn: "sign-in",
      VerifyCode: "sign-in/code",
      Language: "language",
      StationPair: "pair",
      StationSetup: "station/setup",
      StationMode: "station",
    },
  },
}
