export function createAlertRoutes() {
  const enabledTypes = new Set([
    "bark",
    "meow",
    "crash",
    "offline",
    "battery_low",
  ])
  const getSettings = () => ({ enabledTypes: [...enabledTypes] })
  return {
    "GET /alert-settings": getSettings,
    "PATCH /alert-settings": ({ body }) => {
      if (body.enabled) enabledTypes.add(body.eventType)
      else enabledTypes.delete(body.eventType)
      return getSettings()
    },
    "PUT /device-token": () => ({ pushEnabled: true }),
    "DELETE /device-token": () => undefined,
  }
}
