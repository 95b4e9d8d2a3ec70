import { posix } from 'node:path'
import { parse } from '@bacons/xcode/json'

export const XCODE_PROJECT_PATH = 'ios/Handout.xcodeproj/project.pbxproj'

/** Returns `[objectId, path]` for the object and each of its descendants, with paths from the project root. */
function resolvePaths (objects, objectId, parentDirectory) {
  const { path = '', sourceTree, children = [] } = objects[objectId] ?? {}
  const resolvedPath = posix.join(sourceTree === 'SOURCE_ROOT' ? 'ios' : parentDirectory, path)
  return [[objectId, resolvedPath], ...children.flatMap((childId) => resolvePaths(objects, childId, resolvedPath))]
}

export function readXcodeProject (files) {
  const { objects, rootObject } = parse(files[XCODE_PROJECT_PATH])
  const pathsById = new Map(resolvePaths(objects, objects[rootObject].mainGroup, 'ios'))

  function getPhasePaths (phaseType) {
    const phase = Object.values(objects).find(({ isa }) => isa === phaseType)
    return phase.files.map((buildFileId) => pathsById.get(objects[buildFileId]?.fileRef) ?? buildFileId)
  }

  return {
    objectIds: Object.keys(objects),
    sourcePaths: getPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getPhasePaths('PBXResourcesBuildPhase')
  }
}
