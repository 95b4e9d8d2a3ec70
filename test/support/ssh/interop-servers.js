import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { machine } from 'node:os'
import { hashSync } from 'bcryptjs'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { findProgram, findSharedLibrary, startServerProcess } from '#test/support/server-process.js'
import { createUnprivilegedTree, getUnprivilegedUser, grantOwnership, isRoot } from '#test/support/unprivileged-user.js'

const USERNAME = 'alice'
const NSS_WRAPPER_PATH = `/usr/lib/${machine()}-linux-gnu/libnss_wrapper.so`

/** The fingerprint comes from `ssh-keygen -l`, so each connection that trusts it checks the client's fingerprint too. */
function generateHostKeyFile (directory, keygenArguments = ['-t', 'ed25519']) {
  const keygen = findProgram({ program: 'ssh-keygen', debianPackage: 'openssh-client' })
  const keyPath = `${directory}/host-key`
  execFileSync(keygen, ['-q', '-N', '', '-f', keyPath, ...keygenArguments])
  const publicKeyLine = readFileSync(`${keyPath}.pub`, 'utf8')
  const [, fingerprint] = execFileSync(keygen, ['-l', '-f', keyPath], { encoding: 'utf8' }).split(' ')
  return { keyPath, publicKeyLine, hostKey: { algorithm: publicKeyLine.split(' ')[0], fingerprint } }
}

function prepareServer (keygenArguments) {
  const stateDirectory = createTemporaryDirectory()
  const directory = `${stateDirectory}/home`
  mkdirSync(directory)
  const { hostKey, ...keyFile } = generateHostKeyFile(stateDirectory, keygenArguments)
  const login = { host: LOOPBACK_ADDRESS, basePath: '', username: USERNAME, password: randomUUID(), hostKey }
  return { stateDirectory, directory, login, ...keyFile }
}

/** Returns the environment in which nss_wrapper shows a server an account that the system does not have. */
function createVirtualAccount ({ stateDirectory, directory, password, uid, gid }) {
  writeFileSync(`${stateDirectory}/passwd`, `${USERNAME}:${hashSync(password, 4)}:${uid}:${gid}::${directory}:/bin/sh\n`)
  writeFileSync(`${stateDirectory}/group`, `${USERNAME}:x:${gid}:\n`)
  return {
    LD_PRELOAD: findSharedLibrary({ path: NSS_WRAPPER_PATH, debianPackage: 'libnss-wrapper' }),
    NSS_WRAPPER_PASSWD: `${stateDirectory}/passwd`,
    NSS_WRAPPER_GROUP: `${stateDirectory}/group`
  }
}

/** Runs `getCommand(port)` as the unprivileged user, who also owns the files that a test writes through `tree`. */
async function startUnprivilegedServer ({ stateDirectory, directory, login, getCommand }) {
  const { uid, gid } = getUnprivilegedUser()
  const setprivArguments = isRoot() ? [`--reuid=${uid}`, `--regid=${gid}`, '--clear-groups'] : []
  const environment = createVirtualAccount({ stateDirectory, directory, password: login.password, uid, gid })
  grantOwnership(stateDirectory)

  const { port, getOutput } = await startServerProcess({
    program: 'setpriv',
    debianPackage: 'util-linux',
    getArguments: (port) => [...setprivArguments, ...getCommand(port)],
    environment
  })
  return { directory, tree: createUnprivilegedTree(directory), getOutput, connectOptions: { ...login, port } }
}

/** @param {{ keygenArguments?: string[], settings?: Record<string, string> }} [options] `settings` are sshd_config keywords. */
export async function startOpenSsh ({ keygenArguments, settings } = {}) {
  const sshd = findProgram({ program: 'sshd', debianPackage: 'openssh-server' })
  const { keyPath, publicKeyLine, ...server } = prepareServer(keygenArguments)
  const sshdOptions = Object.entries({
    ListenAddress: LOOPBACK_ADDRESS,
    HostKey: keyPath,
    PidFile: 'none',
    UsePAM: 'no',
    DisableForwarding: 'yes',
    Subsystem: 'sftp internal-sftp',
    ForceCommand: 'internal-sftp',
    ...settings
  }).flatMap(([keyword, value]) => ['-o', `${keyword}=${value}`])
  const getCommand = (port) => [sshd, '-D', '-e', '-f', 'none', '-p', String(port), ...sshdOptions]
  return { ...await startUnprivilegedServer({ ...server, getCommand }), publicKeyLine }
}

/** Dropbear runs OpenSSH's sftp-server. */
export function startDropbear () {
  const findDropbearProgram = (program) => findProgram({ program, debianPackage: 'dropbear-bin' })
  const { keyPath, ...server } = prepareServer()
  const convertedKeyPath = `${keyPath}.dropbear`
  execFileSync(findDropbearProgram('dropbearconvert'), ['openssh', 'dropbear', keyPath, convertedKeyPath], { stdio: 'pipe' })
  const getCommand = (port) => [
    findDropbearProgram('dropbear'), '-F', '-E', '-j', '-k', '-r', convertedKeyPath,
    '-P', `${server.stateDirectory}/pid`, '-p', `${LOOPBACK_ADDRESS}:${port}`
  ]
  return startUnprivilegedServer({ ...server, getCommand })
}

export async function startRcloneSftp () {
  const { stateDirectory, directory, login, keyPath } = prepareServer()
  const { port } = await startServerProcess({
    program: 'rclone',
    debianPackage: 'rclone',
    getArguments: (port) => [
      'serve', 'sftp', directory, '--addr', `${LOOPBACK_ADDRESS}:${port}`, '--key', keyPath, '--authorized-keys', '',
      '--user', login.username, '--pass', login.password, '--dir-cache-time', '0', '--config', '', '--cache-dir', stateDirectory
    ]
  })
  return { directory, tree: createDiskTree(directory), connectOptions: { ...login, port } }
}
