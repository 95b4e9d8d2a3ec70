import { omit } from 'es-toolkit'

import { checkAndroidProject } from '../../../scripts/check-native/android-project.js'
import { checkIosProject } from '../../../scripts/check-native/ios-project.js'
import { checkNames } from '../../../scripts/check-native/names.js'
import { readProjectFiles } from '../../../scripts/check-native/project-files.js'
import { checkSyntax } from '../../../scripts/check-native/syntax.js'

const files = readProjectFiles()

function findPath (pathSuffix) {
  return Object.keys(files).find((path) => path.endsWith(pathSuffix))
}

function replaceInFile (pathSuffix, pattern, replacement) {
  const path = findPath(pathSuffix)
  return { ...files, [path]: files[path].replace(pattern, replacement) }
}

function expectProblem (problems, expectedText) {
  expect(problems).toContainEqual(expect.stringContaining(expectedText))
}

test.each([checkSyntax, checkNames, checkAndroidProject, checkIosProject])('%p accepts the project', async (check) => {
  expect(await check(files)).toEqual([])
})

test.each([
  ['AndroidManifest.xml', '</activity>'],
  ['Info.plist', '</array>'],
  ['LaunchScreen.storyboard', '</subviews>'],
  ['project.pbxproj', 'children = ('],
  ['MainActivity.kt', 'Bundle?)'],
  ['SceneDelegate.swift', 'URL? {'],
  ['Podfile', /^end$/m]
])('reports a syntax error in %s', async (fileName, removedText) => {
  expectProblem(await checkSyntax(replaceInFile(fileName, removedText, '')), fileName)
})

test.each([
  ['an undeclared permission', 'permissions-android.js', 'BLUETOOTH_SCAN', 'CAMERA', 'android.permission.CAMERA'],
  ["a library's permission", 'AndroidManifest.xml', /.*SCHEDULE_EXACT_ALARM.*/, '', 'SCHEDULE_EXACT_ALARM'],
  ['an undeclared URL scheme', 'platform/links.js', 'handout://', 'other://', 'other is missing'],
  ['a missing intent action', 'AndroidManifest.xml', /.*SEND_MULTIPLE.*/, '', 'SEND_MULTIPLE'],
  ['a missing package query', 'AndroidManifest.xml', /<package .*/, '', 'com.google.android.gm'],
  ['a mirrored layout', 'AndroidManifest.xml', 'supportsRtl="false"', 'supportsRtl="true"', 'supportsRtl'],
  ['an activity in another package', 'MainActivity.kt', 'package app.', 'package com.', 'MainActivity'],
  ['an undefined color', 'values/styles.xml', 'handout_accent', 'other', 'color/other'],
  ['an unknown font', 'typography.js', '700Regular', 'Italic', 'CommitMono-Italic.otf'],
  ['an unpackaged viewer page', 'app/build.gradle', /.*viewer\/dist.*/, '', 'viewer/index.html']
])('reports %s on Android', (_description, pathSuffix, pattern, replacement, expectedText) => {
  expectProblem(checkAndroidProject(replaceInFile(pathSuffix, pattern, replacement)), expectedText)
})

test('reports an unused permission on Android', () => {
  const alteredFiles = replaceInFile('AndroidManifest.xml', 'VIBRATE" tools:node="remove"', 'VIBRATE"')
  expectProblem(checkAndroidProject(alteredFiles), 'VIBRATE is missing from the permissions')
})

test.each([
  ['a missing usage description', 'permissions-ios.js', 'permission.BLUETOOTH', 'permission.CAMERA', 'NSCameraUsageDescription'],
  ['an empty usage description', 'Info.plist', /Handout uses the local[^<]*/, '', 'NSLocalNetworkUsageDescription'],
  ['a missing permission handler', 'Podfile', ", 'Notifications'", '', 'Notifications'],
  ['an undeclared Bonjour type', 'Info.plist', '_handout._tcp', '_other._tcp', '_handout._tcp'],
  ['an undeclared URL scheme', 'platform/links.js', 'handout://', 'other://', 'other is missing'],
  ['an unregistered font', 'Info.plist', /.*DepartureMono.*/, '', 'DepartureMono-Regular.otf'],
  ['an unbundled font', 'project.pbxproj', /.*DepartureMono-Regular.otf in Resources \*\/,/, '', 'DepartureMono-Regular.otf'],
  ['an uncompiled source file', 'project.pbxproj', /.*SceneDelegate.swift in Sources \*\/,/, '', 'SceneDelegate.swift'],
  ['a dangling object id', 'project.pbxproj', /productReference = \w+/, `productReference = ${'F'.repeat(24)}`, 'FFFF'],
  ['an unknown image name', 'LaunchScreen.storyboard', 'image="LaunchMark"', 'image="Other"', 'Other']
])('reports %s on iOS', (_description, pathSuffix, pattern, replacement, expectedText) => {
  expectProblem(checkIosProject(replaceInFile(pathSuffix, pattern, replacement)), expectedText)
})

test.each([
  ['another component name on Android', 'MainActivity.kt', '"Handout"', '"Other"', 'getMainComponentName'],
  ['another component name on iOS', 'SceneDelegate.swift', '"Handout"', '"Other"', 'startReactNative'],
  ['a template name', 'strings.xml', 'Handout', 'HelloWorld', 'strings.xml'],
  ['a font with another PostScript name', 'DepartureMono-Regular.otf', /DepartureMono/g, 'Other', 'PostScript name']
])('reports %s', (_description, pathSuffix, pattern, replacement, expectedText) => {
  expectProblem(checkNames(replaceInFile(pathSuffix, pattern, replacement)), expectedText)
})

test.each([
  ['ic_notification.xml', checkAndroidProject, 'drawable/ic_notification'],
  ['viewer/index.html', checkAndroidProject, 'viewer/index.html'],
  ['viewer/index.html', checkIosProject, 'viewer/index.html'],
  ['app-icon.png', checkIosProject, 'app-icon.png'],
  ['AppDelegate.swift', checkIosProject, 'AppDelegate.swift']
])('reports a deleted %s in %p', (pathSuffix, check, expectedText) => {
  expectProblem(check(omit(files, [findPath(pathSuffix)])), expectedText)
})

test('throws when a pattern no longer matches the source', () => {
  expect(() => checkAndroidProject(replaceInFile('platform/notifications.js', 'smallIcon', 'icon'))).toThrow('androidDrawables')
})
