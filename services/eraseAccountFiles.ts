import { getAccountDirectory } from "./accountDirectory"
import { fileStore } from "./fileStore"

export function eraseAccountFiles(accountId: string): Promise<void> {
  return fileStore.removeDirectory(getAccountDirectory(accountId))
}
