export const MAX_PORT = 65_535

/** Returns "host:port", with an IPv6 literal in brackets. */
export function formatAddress ({ host, port }) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`
}
