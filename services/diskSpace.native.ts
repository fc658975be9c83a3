import { Paths } from "expo-file-system"
import { StorageFullError } from "./fileStoreTypes"

/** Both systems refuse writes before the disk is entirely full. */
const RESERVED_BYTES = 20_000_000

/** Throws StorageFullError unless the device has room for `byteLength` more bytes. */
export function requireDiskSpace(byteLength: number): void {
  if (Paths.availableDiskSpace < byteLength + RESERVED_BYTES) {
    throw new StorageFullError(byteLength)
  }
}
