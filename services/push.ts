import type { PushService } from "./notificationTypes"

/** The gateway cannot push to a browser, whose alerts come over the socket. */
export const pushService: PushService | null = null
