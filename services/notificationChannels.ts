/** Android's notification channels. The server names them in sunpatch/alerts/gateway.py. */
export const AUDIBLE_CHANNEL_ID = "alerts"
export const SILENT_CHANNEL_ID = "alert-updates"
