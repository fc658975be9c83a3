const zustand = jest.requireActual("zustand")
const stores = []

function createTrackedStore(initializer) {
  const store = zustand.create(initializer)
  stores.push(store)
  return store
}

module.exports = {
  ...zustand,
  create: (initializer) =>
    initializer ? createTrackedStore(initializer) : createTrackedStore,
  /** Returns every module-level store to its initial state. */
  resetStores() {
    for (const store of stores) store.setState(store.getInitialState(), true)
  },
}
