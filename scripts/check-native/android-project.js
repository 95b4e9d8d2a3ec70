import { posix } from 'node:path'
import { partition } from 'es-toolkit'
import { XMLParser } from 'fast-xml-parser'

import { reportMissingValues } from './problems.js'
import { filterPaths, findMatches } from './project-files.js'
import { getRequirements } from './requirements.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`
const GRADLE_PATH_PATTERN = /^android\/app\/build\.gradle$/

/** Granted at installation, so the JavaScript never names them: sockets, netinfo, mDNS, and Bluetooth up to Android 11. */
const INSTALL_TIME_PERMISSIONS = [
  'INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE', 'BLUETOOTH', 'BLUETOOTH_ADMIN'
].map((name) => `android.permission.${name}`)

const INTENT_ACTIONS = ['MAIN', 'VIEW', 'SEND', 'SEND_MULTIPLE'].map((name) => `android.intent.action.${name}`)

const DISABLED_APPLICATION_FLAGS = ['android:allowBackup', 'android:supportsRtl']

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute
})

function parseManifest (text) {
  return xmlParser.parse(text).manifest[0]
}

function getNames (elements = []) {
  return elements.map((element) => element['android:name'])
}

function getLibraryPermissions (files) {
  return filterPaths(files, /^node_modules\//).flatMap((path) => getNames(parseManifest(files[path])['uses-permission']))
}

function checkPermissions ({ files, manifest, requirements }) {
  const isRemoval = (element) => element['tools:node'] === 'remove'
  const [removedNames, declaredNames] = partition(manifest['uses-permission'], isRemoval).map(getNames)
  const usedNames = [...requirements.androidPermissions, ...INSTALL_TIME_PERMISSIONS]
  const handledNames = [...usedNames, ...removedNames]
  const libraryNames = getLibraryPermissions(files)
  return [
    ...reportMissingValues({ required: usedNames, declared: declaredNames, location: MANIFEST_PATH }),
    ...reportMissingValues({ required: declaredNames, declared: usedNames, location: 'the permissions that the app uses' }),
    ...reportMissingValues({ required: libraryNames, declared: handledNames, location: `the removals in ${MANIFEST_PATH}` })
  ]
}

function checkIntents ({ manifest, requirements }) {
  const filters = manifest.application[0].activity.flatMap((activity) => activity['intent-filter'] ?? [])
  const declared = [
    ...filters.flatMap((filter) => getNames(filter.action)),
    ...filters.flatMap((filter) => filter.data ?? []).map((data) => data['android:scheme']),
    ...getNames(manifest.queries?.[0].package)
  ]
  const required = [...INTENT_ACTIONS, ...requirements.urlSchemes, ...requirements.androidPackages]
  return reportMissingValues({ required, declared, location: MANIFEST_PATH })
}

function checkApplicationFlags ({ manifest }) {
  return DISABLED_APPLICATION_FLAGS
    .filter((name) => manifest.application[0][name] !== 'false')
    .map((name) => `${name} is not "false" in ${MANIFEST_PATH}`)
}

function checkClasses ({ files, manifest }) {
  const [namespace] = findMatches(files, GRADLE_PATH_PATTERN, /namespace = "(.+)"/g)
  const [application] = manifest.application
  const declared = filterPaths(files, /\.kt$/).flatMap((path) => {
    const packageName = /^package (.+)$/m.exec(files[path])?.[1]
    return [...files[path].matchAll(/^class (\w+)/gm)].map(([, className]) => `${packageName}.${className}`)
  })
  const required = getNames([application, ...application.activity]).map((name) => namespace + name)
  return reportMissingValues({ required, declared, location: `${MAIN_DIRECTORY}/java` })
}

/** Maps ".../res/drawable-hdpi/icon.png" to "drawable/icon". */
function getResourceName (path) {
  return path.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\..*/, '$1/$2')
}

function checkResources ({ files, requirements }) {
  const fileResources = filterPaths(files, /main\/res\//).map(getResourceName)
  const valueResources = ['color', 'string', 'style'].flatMap((type) => {
    return findMatches(files, /main\/res\/values\//, new RegExp(`<${type} name="(\\w+)"`, 'g')).map((name) => `${type}/${name}`)
  })
  const required = [
    ...findMatches(files, /^android\/.*\.xml$/, /[">]@([a-z]+\/\w+)/g),
    ...requirements.androidDrawables.map((name) => `drawable/${name}`)
  ]
  return reportMissingValues({ required, declared: [...fileResources, ...valueResources], location: `${MAIN_DIRECTORY}/res` })
}

function checkAssets ({ files, requirements }) {
  const declared = findMatches(files, GRADLE_PATH_PATTERN, /^\s*assets\.srcDir\("(.+)"\)/gm)
    .map((directory) => posix.join('android/app', directory))
    .flatMap((directory) => Object.keys(files).map((path) => posix.relative(directory, path)))
  const required = [...requirements.fontFamilies.map((family) => `fonts/${family}.otf`), ...requirements.bundledPages]
  return reportMissingValues({ required, declared, location: 'the Android assets' })
}

export function checkAndroidProject (files) {
  const project = { files, manifest: parseManifest(files[MANIFEST_PATH]), requirements: getRequirements(files) }
  const checks = [checkPermissions, checkIntents, checkApplicationFlags, checkClasses, checkResources, checkAssets]
  return checks.flatMap((check) => check(project))
}
