export type NotificationPermission =
  "granted" | "undetermined" | "denied" | "unsupported"

export interface LocalNotification {
  title: string
  body: string
  /** Replaces the notification with the same tag. */
  tag: string
  isAudible: boolean
  /** Passed to the press listener. */
  data: Record<string, unknown>
}

export type NotificationDataListener = (data: unknown) => void

export interface PushService {
  platform: "ios" | "android"
  /** Rejects while APNs or FCM is unreachable, and in a build without push credentials. */
  getToken(): Promise<string>
  subscribeToToken(listener: (token: string) => void): () => void
  /** Hands each push that arrives in the foreground to `listener` instead of showing it. */
  interceptForegroundPushes(listener: NotificationDataListener): () => void
  /** Creates or renames the channels that Android lists in the app's settings. */
  setChannelNames(names: { audible: string; silent: string }): Promise<void>
  /** Makes APNs or FCM stop delivering to the current token. */
  unregister(): Promise<void>
}
