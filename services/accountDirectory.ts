/** The directory of the file store that holds everything this device keeps for an account. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`
}
