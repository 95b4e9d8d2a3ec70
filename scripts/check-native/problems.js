import { difference } from 'es-toolkit'

/** Returns one problem for each of `required` that `declared` lacks. */
export function reportMissingValues ({ required, declared, location }) {
  return difference(required, declared).map((value) => `${value} is missing from ${location}`)
}
