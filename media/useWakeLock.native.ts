export { useKeepAwake as useWakeLock } from "expo-keep-awake"
