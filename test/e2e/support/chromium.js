import which from 'which'

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function getLaunchOptions () {
  const installedPath = PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  const executablePath = process.env.CHROMIUM_PATH ?? installedPath
  if (!executablePath) throw new Error(`none of ${PROGRAM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`)
  // No host name resolves, so neither a test nor Chromium itself can leave loopback.
  return { executablePath, args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] }
}
