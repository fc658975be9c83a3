/** Calls `listener` when the window loses focus, with whether it is also out of sight. */
export function subscribeToFocusLoss(
  listener: (isHidden: boolean) => void,
): () => void {
  const notify = (): void => listener(document.hidden)
  window.addEventListener("blur", notify)
  document.addEventListener("visibilitychange", notify)
  return () => {
    window.removeEventListener("blur", notify)
    document.removeEventListener("visibilitychange", notify)
  }
}
