import type { Namespace } from "./namespace"
import type { Sandbox } from "./sandbox"

// The lab's public network is TEST-NET-3. No interface leads out of the lab.
export const SERVER_ADDRESS = getPublicAddress(1)
export const SERVER_MAC_ADDRESS = getMacAddress(1)
export const API_PORT = 8000
export const BRIDGE = "bridge0"

export function getPublicAddress(hostNumber: number): string {
  return `203.0.113.${hostNumber}`
}

export function getMacAddress(hostNumber: number): string {
  return `02:00:00:00:00:${hostNumber.toString(16).padStart(2, "0")}`
}

/** Creates the namespace that holds the servers and bridges the routers. */
export function createInternet(sandbox: Sandbox): Namespace {
  const internet = sandbox.createNamespace("internet")
  internet.runIp(
    `link add name ${BRIDGE} address ${SERVER_MAC_ADDRESS} type bridge`,
    `address add ${SERVER_ADDRESS}/24 dev ${BRIDGE}`,
    `link set ${BRIDGE} up`,
  )
  internet.runNft(`
    table ip lab {
      counter api {}
      chain input {
        type filter hook input priority 0
        iifname ${BRIDGE} tcp dport ${API_PORT} counter name api
      }
      chain output {
        type filter hook output priority 0
        oifname ${BRIDGE} tcp sport ${API_PORT} counter name api
      }
    }`)
  return internet
}

/** Returns the IP bytes exchanged so far between the devices and API_PORT. */
export function readApiByteCount(internet: Namespace): number {
  const output = internet.run(["nft", "--json", "list counter ip lab api"])
  return JSON.parse(output).nftables.at(-1).counter.bytes
}
