/** Returns a promise that the test resolves. */
export function createDeferred() {
  let resolve
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}
