import { selectItemsById } from '#core/library/index.js'

export async function findItem (device, name) {
  const state = await device.evaluate(({ store }) => store.getState())
  return Object.values(selectItemsById(state)).find((item) => item.name === name)
}
