import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** @returns {import('#shared/services.js').Services} */
export function useServices () {
  return useContext(ServicesContext)
}
