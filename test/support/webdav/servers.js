// Each server runs on loopback from its own temporary directory, as root or as any other user, until the current test ends.
// It resolves to `{ port, basePath, startDirectory }`, where `startDirectory` is the empty directory served at `basePath`.
import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { mkdirSync, writeFileSync } from 'node:fs'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { startWebDavServer } from '#dev/servers/webdav-server.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'
import { getTestCertificate } from '#test/support/https-server.js'
import { findProgram, startServerProcess } from '#test/support/server-process.js'
import { CREDENTIALS } from './client.js'

const BASE_PATH = '/dav/me@corp.example'
const APACHE_MODULES = [
  'mpm_event', 'ssl', 'dir', 'dav', 'dav_fs', 'auth_basic', 'authn_core', 'authn_file', 'authz_core', 'authz_user'
]
const NGINX_DAV_MODULE = '/usr/lib/nginx/modules/ngx_http_dav_ext_module.so'
const NGINX_TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
const NOBODY_ID = 65534

const isRoot = () => process.getuid() === 0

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

function formatApacheConfiguration ({ directory, port }) {
  const findModule = (name) => findProgram({ program: `/usr/lib/apache2/modules/mod_${name}.so`, debianPackage: 'apache2-bin' })
  return `
    ${APACHE_MODULES.map((name) => `LoadModule ${name}_module ${findModule(name)}`).join('\n')}
    ${isRoot() ? `User #${NOBODY_ID}\nGroup #${NOBODY_ID}` : ''}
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
    load_module ${findProgram({ program: NGINX_DAV_MODULE, debianPackage: 'libnginx-mod-http-dav-ext' })};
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

/** Apache refuses to serve as root, so its `grantAccess` must be called after files are added to `startDirectory`. */
export async function startApache () {
  const { directory, startDirectory } = await createServerDirectory()

  function grantAccess () {
    if (isRoot()) execFileSync('chown', ['-R', `${NOBODY_ID}:${NOBODY_ID}`, directory])
  }

  grantAccess()
  const { port } = await startServerProcess({
    program: 'apache2',
    debianPackage: 'apache2-bin',
    getArguments (port) {
      // -X runs a single process. With -DFOREGROUND, Apache signals the test runner's whole process group when it stops.
      return ['-X', '-d', directory, '-f', writeConfiguration(directory, formatApacheConfiguration({ directory, port }))]
    }
  })
  return { port, basePath: BASE_PATH, startDirectory, grantAccess }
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
  return { port, basePath: BASE_PATH, startDirectory }
}

export async function startRclone () {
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
  return { port, basePath: BASE_PATH, startDirectory }
}

export async function startDevelopmentServer () {
  const { directory, startDirectory } = await createServerDirectory()
  const rootDirectory = `${directory}/root`
  const { port, close } = await startWebDavServer({ rootDirectory, ...CREDENTIALS, ...await getTestCertificate() })
  registerCleanup(close)
  return { port, basePath: BASE_PATH, startDirectory }
}
