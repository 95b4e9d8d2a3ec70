// Each server runs on loopback from its own temporary directory, as root or as any other user, until the current test ends.
// Each start function resolves to `{ port, basePath, startDirectory, tree }`. `startDirectory` is the empty directory that is
// served at `basePath`, and `tree` reads and writes it.
import { createHash } from 'node:crypto'
import { mkdirSync, writeFileSync } from 'node:fs'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { startWebDavServer } from '#dev/servers/webdav-server.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { getTestCertificate } from '#test/support/https-server.js'
import { findSharedLibrary, startServerProcess } from '#test/support/server-process.js'
import { createUnprivilegedTree, getUnprivilegedUser, grantOwnership, isRoot } from '#test/support/unprivileged-user.js'
import { CREDENTIALS } from './client.js'

const BASE_PATH = '/dav/me@corp.example'
const APACHE_MODULES = [
  'mpm_event', 'ssl', 'dir', 'dav', 'dav_fs', 'auth_basic', 'authn_core', 'authn_file', 'authz_core', 'authz_user'
]
const NGINX_DAV_MODULE = '/usr/lib/nginx/modules/ngx_http_dav_ext_module.so'
const NGINX_TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

async function createServerDirectory () {
  const directory = createTemporaryDirectory()
  const startDirectory = `${directory}/root${BASE_PATH}`
  const { certificate, privateKey } = await getTestCertificate()
  const passwordHash = createHash('sha1').update(CREDENTIALS.password).digest('base64')
  mkdirSync(startDirectory, { recursive: true })
  writeFileSync(`${directory}/certificate.pem`, certificate)
  writeFileSync(`${directory}/key.pem`, privateKey)
  writeFileSync(`${directory}/htpasswd`, `${CREDENTIALS.username}:{SHA}${passwordHash}\n`)
  return { directory, startDirectory }
}

function findApacheModule (name) {
  return findSharedLibrary({ path: `/usr/lib/apache2/modules/mod_${name}.so`, debianPackage: 'apache2-bin' })
}

function formatApacheConfiguration ({ directory, port }) {
  const { uid, gid } = getUnprivilegedUser()
  return `
    ${APACHE_MODULES.map((name) => `LoadModule ${name}_module ${findApacheModule(name)}`).join('\n')}
    ${isRoot() ? `User #${uid}\nGroup #${gid}` : ''}
    ServerName localhost
    Listen ${LOOPBACK_ADDRESS}:${port}
    DefaultRuntimeDir ${directory}
    PidFile apache.pid
    ErrorLog error.log
    MaxKeepAliveRequests 0
    SSLEngine on
    SSLCertificateFile certificate.pem
    SSLCertificateKeyFile key.pem
    DocumentRoot ${directory}/root
    DavLockDB ${directory}/locks
    <Directory ${directory}/root/dav>
      Dav On
      DirectoryIndex disabled
      AuthType Basic
      AuthName Handout
      AuthUserFile htpasswd
      Require valid-user
    </Directory>
  `
}

function formatNginxConfiguration ({ directory, port }) {
  return `
    load_module ${findSharedLibrary({ path: NGINX_DAV_MODULE, debianPackage: 'libnginx-mod-http-dav-ext' })};
    ${isRoot() ? 'user root;' : ''}
    daemon off;
    pid nginx.pid;
    events {}
    http {
      access_log off;
      ${NGINX_TEMPORARY_PATHS.map((name) => `${name}_temp_path ${directory}/${name};`).join('\n')}
      server {
        listen ${LOOPBACK_ADDRESS}:${port} ssl;
        ssl_certificate certificate.pem;
        ssl_certificate_key key.pem;
        root ${directory}/root;
        location /dav/ {
          dav_methods PUT DELETE MKCOL MOVE;
          dav_ext_methods PROPFIND OPTIONS;
          client_max_body_size 0;
          auth_basic Handout;
          auth_basic_user_file htpasswd;
        }
      }
    }
  `
}

function writeConfiguration (directory, configuration) {
  writeFileSync(`${directory}/server.conf`, configuration)
  return `${directory}/server.conf`
}

export async function startApache () {
  const { directory, startDirectory } = await createServerDirectory()
  grantOwnership(directory)
  const { port } = await startServerProcess({
    program: 'apache2',
    debianPackage: 'apache2-bin',
    getArguments (port) {
      // -X runs a single process. With -DFOREGROUND, Apache signals the test runner's whole process group when it stops.
      return ['-X', '-d', directory, '-f', writeConfiguration(directory, formatApacheConfiguration({ directory, port }))]
    }
  })
  return { port, basePath: BASE_PATH, startDirectory, tree: createUnprivilegedTree(startDirectory) }
}

export async function startNginx () {
  const { directory, startDirectory } = await createServerDirectory()
  const { port } = await startServerProcess({
    program: 'nginx',
    debianPackage: 'nginx',
    getArguments (port) {
      return ['-p', directory, '-e', 'stderr', '-c', writeConfiguration(directory, formatNginxConfiguration({ directory, port }))]
    }
  })
  return { port, basePath: BASE_PATH, startDirectory, tree: createDiskTree(startDirectory) }
}

export async function startRcloneWebDav () {
  const { directory, startDirectory } = await createServerDirectory()
  const { port } = await startServerProcess({
    program: 'rclone',
    debianPackage: 'rclone',
    getArguments: (port) => [
      'serve', 'webdav', `${directory}/root`,
      '--addr', `${LOOPBACK_ADDRESS}:${port}`,
      '--cert', `${directory}/certificate.pem`,
      '--key', `${directory}/key.pem`,
      '--htpasswd', `${directory}/htpasswd`,
      '--config', writeConfiguration(directory, ''),
      '--cache-dir', `${directory}/cache`,
      '--dir-cache-time', '0'
    ]
  })
  return { port, basePath: BASE_PATH, startDirectory, tree: createDiskTree(startDirectory) }
}

export async function startDevelopmentWebDavServer () {
  const { directory, startDirectory } = await createServerDirectory()
  const rootDirectory = `${directory}/root`
  const { port, close } = await startWebDavServer({ rootDirectory, ...CREDENTIALS, ...await getTestCertificate() })
  registerCleanup(close)
  return { port, basePath: BASE_PATH, startDirectory, tree: createDiskTree(startDirectory) }
}
