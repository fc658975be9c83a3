import { startApp } from "@/app/startApp"
import { getProductionServerUrl } from "@/services/serverUrl"

startApp({ serverUrl: getProductionServerUrl() })
