/** Resolves to the first truthy result of `selector`. It does not poll, so it adds nothing to a measured time. */
export function waitForState (store, selector) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState)

    function checkState () {
      const result = selector(store.getState())
      if (!result) return
      unsubscribe()
      resolve(result)
    }

    checkState()
  })
}
