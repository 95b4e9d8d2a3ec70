import { posix } from 'node:path'
import { pascalCase } from 'es-toolkit'
import { parse as parsePlist } from 'plist'

import { reportMissingValues } from './problems.js'
import { filterPaths, findMatches } from './project-files.js'
import { getRequirements } from './requirements.js'
import { readXcodeProject, XCODE_PROJECT_PATH } from './xcode-project.js'

const INFO_PLIST_PATH = 'ios/Handout/Info.plist'

/** The permissions whose keys differ from NS<Permission>UsageDescription. */
const USAGE_DESCRIPTION_KEYS = {
  BLUETOOTH: ['NSBluetoothAlwaysUsageDescription', 'NSBluetoothPeripheralUsageDescription'],
  NOTIFICATIONS: []
}

function getUsageDescriptionKeys (permission) {
  return USAGE_DESCRIPTION_KEYS[permission] ?? [`NS${pascalCase(permission)}UsageDescription`]
}

function listFilesAt (files, rootPath) {
  return Object.keys(files).filter((path) => path === rootPath || path.startsWith(`${rootPath}/`))
}

function checkInfoPlist ({ files, requirements }) {
  const infoPlist = parsePlist(files[INFO_PLIST_PATH])
  const { NSBonjourServices = [], CFBundleURLTypes = [], UIAppFonts = [] } = infoPlist
  const required = [
    'CFBundleDocumentTypes',
    ...['LOCAL_NETWORK', ...requirements.iosPermissions].flatMap(getUsageDescriptionKeys),
    ...requirements.bonjourTypes,
    ...requirements.urlSchemes,
    ...requirements.fontFamilies.map((family) => `${family}.otf`)
  ]
  const declared = [
    ...Object.keys(infoPlist).filter((key) => infoPlist[key]),
    ...NSBonjourServices,
    ...CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ...UIAppFonts
  ]
  return reportMissingValues({ required, declared, location: INFO_PLIST_PATH })
}

function checkPermissionHandlers ({ files, requirements }) {
  const [handlerList = ''] = findMatches(files, /^ios\/Podfile$/, /^setup_permissions\(([^)]*)\)/gm)
  const required = requirements.iosPermissions.map(pascalCase)
  return reportMissingValues({ required, declared: handlerList.split(/\W+/), location: 'setup_permissions in ios/Podfile' })
}

function checkProjectReferences ({ files, xcodeProject: { objectIds, sourcePaths, resourcePaths } }) {
  const referencedIds = findMatches(files, /\.pbxproj$/, /\b([\dA-F]{24})\b/g)
  const required = [...referencedIds, ...filterPaths(files, /\.(swift|storyboard|xcprivacy)$/)]
  const inputPaths = [...sourcePaths, ...resourcePaths]
  const existingPaths = inputPaths.filter((path) => listFilesAt(files, path).length > 0)
  return [
    ...reportMissingValues({ required, declared: [...objectIds, ...inputPaths], location: XCODE_PROJECT_PATH }),
    ...reportMissingValues({ required: inputPaths, declared: existingPaths, location: 'the working tree' })
  ]
}

function checkBundleResources ({ files, requirements, xcodeProject }) {
  const declared = xcodeProject.resourcePaths.flatMap((resourcePath) => {
    return listFilesAt(files, resourcePath).map((path) => posix.relative(posix.dirname(resourcePath), path))
  })
  const required = [...requirements.fontFamilies.map((family) => `${family}.otf`), ...requirements.bundledPages]
  return reportMissingValues({ required, declared, location: 'the iOS bundle resources' })
}

function checkAssetCatalog ({ files }) {
  const contentsPaths = filterPaths(files, /\.xcassets\/.+\/Contents\.json$/)
  const assetNames = contentsPaths.map((path) => posix.parse(posix.dirname(path)).name)
  const imagePaths = contentsPaths.flatMap((path) => {
    return (JSON.parse(files[path]).images ?? []).map(({ filename }) => `${posix.dirname(path)}/${filename}`)
  })
  const required = [
    ...imagePaths,
    ...findMatches(files, /\.pbxproj$/, /APPICON_NAME = (\w+)/g),
    ...findMatches(files, /\.(storyboard|swift)$/, /(?: image=|Color" name=|\(named: )"(\w+)"/g)
  ]
  return reportMissingValues({ required, declared: [...assetNames, ...Object.keys(files)], location: 'the asset catalog' })
}

export function checkIosProject (files) {
  const project = { files, xcodeProject: readXcodeProject(files), requirements: getRequirements(files) }
  const checks = [checkInfoPlist, checkPermissionHandlers, checkProjectReferences, checkBundleResources, checkAssetCatalog]
  return checks.flatMap((check) => check(project))
}
