/** Calls `listener` when the window loses focus, with whether it is also out of sight. */
export function subscribeToFocusLoss(
  listener: (isHidden: boolean) => void,
): () => void {
  const notifyListener = (): void => listener(document.hidden)
  window.addEventListener("blur", notifyListener)
  document.addEventListener("visibilitychange", notifyListener)
  return () => {
    window.removeEventListener("blur", notifyListener)
    document.removeEventListener("visibilitychange", notifyListener)
  }
}
