import { startApp } from "@/app/startApp"
import { noStoreBilling } from "@/services/billing"
import { getProductionServerUrl } from "@/services/serverUrl"

startApp({ serverUrl: getProductionServerUrl(), billing: noStoreBilling })
