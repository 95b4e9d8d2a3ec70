import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import net from 'node:net'
import { delimiter } from 'node:path'
import which from 'which'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { registerCleanup } from './cleanup.js'
import { waitUntil } from './wait-until.js'

// Debian keeps daemons here, outside an unprivileged user's PATH.
const DAEMON_DIRECTORY = '/usr/sbin'
const STOP_TIMEOUT_MS = 5000

function createMissingPackageError (name, debianPackage) {
  return new Error(`${name} is missing: install the Debian package ${debianPackage}`)
}

/** Returns the absolute path of `program`, or throws an error that names `debianPackage`. */
export function findProgram ({ program, debianPackage }) {
  const path = which.sync(program, { path: process.env.PATH + delimiter + DAEMON_DIRECTORY, nothrow: true })
  if (!path) throw createMissingPackageError(program, debianPackage)
  return path
}

/** Returns `path` if it exists, or throws an error that names `debianPackage`. */
export function findSharedLibrary ({ path, debianPackage }) {
  if (!existsSync(path)) throw createMissingPackageError(path, debianPackage)
  return path
}

export async function findFreePort () {
  const server = net.createServer()
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

async function isPortOpen (port) {
  const socket = net.connect(port, LOOPBACK_ADDRESS)
  const isOpen = await once(socket, 'connect').then(() => true, () => false)
  socket.destroy()
  return isOpen
}

/**
 * Starts `program`, waits until it listens on a free loopback port, and stops it after the current test.
 * @param {object} options
 * @param {(port: number) => string[]} options.getArguments Must keep the program in the foreground and on loopback.
 * @param {Record<string, string>} [options.environment] Added to this process's environment.
 * @returns {Promise<{ port: number, getOutput: () => string }>}
 */
export async function startServerProcess ({ program, debianPackage, getArguments, environment }) {
  const path = findProgram({ program, debianPackage })
  const port = await findFreePort()
  const child = spawn(path, getArguments(port), { env: { ...process.env, ...environment }, stdio: ['ignore', 'pipe', 'pipe'] })
  const hasExited = () => child.exitCode !== null || child.signalCode !== null
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => { output += chunk })

  async function stopProcess () {
    if (hasExited()) return
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS)
    child.kill()
    await once(child, 'exit')
    clearTimeout(timer)
  }

  await once(child, 'spawn')
  registerCleanup(stopProcess)
  await waitUntil(() => hasExited() || isPortOpen(port))
  if (hasExited()) throw new Error(`${program} (Debian package ${debianPackage}) exited before it listened:\n${output}`)
  return { port, getOutput: () => output }
}
