import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const cleanups = []

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup (cleanup) {
  cleanups.push(cleanup)
}

export async function runCleanups () {
  while (cleanups.length > 0) await cleanups.pop()()
}

/** Creates an AbortController that aborts after the current test. */
export function createScopedController () {
  const controller = new AbortController()
  registerCleanup(() => controller.abort())
  return controller
}

/** Creates a directory that is removed after the current test. */
export function createTemporaryDirectory () {
  const directory = mkdtempSync(join(tmpdir(), 'handout-'))
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }))
  return directory
}
