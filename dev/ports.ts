export const DEV_SERVER_PORT = 8000
export const DEV_APP_PORT = 8081
