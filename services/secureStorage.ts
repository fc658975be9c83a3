/** A browser has no keychain; the content security policy protects local storage. */
export const secureStorage: Pick<
  Storage,
  "getItem" | "setItem" | "removeItem"
> = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
}
