// The steps of a native build that need only Node.
import { execFile } from 'node:child_process'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { relative } from 'node:path'
import { promisify } from 'node:util'

import { reportMissingValues } from './problems.js'
import { getDependencyNames } from './project-files.js'

const OUTPUT_DIRECTORY = 'build/native'
const CLI_PATH = 'node_modules/react-native/cli.js'
const CODEGEN_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'
const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

async function runCommand (command, commandArguments) {
  const { stdout } = await promisify(execFile)(command, commandArguments, { maxBuffer: Infinity })
  return stdout
}

function isNativeLibrary (packageName) {
  if (packageName === 'react-native') return false
  return readdirSync(`node_modules/${packageName}`).some((name) => name === 'android' || name.endsWith('.podspec'))
}

export async function checkAutolinking () {
  const { project, dependencies } = JSON.parse(await runCommand(process.execPath, [CLI_PATH, 'config']))
  const required = getDependencyNames().filter(isNativeLibrary)
  return ['ios', 'android'].flatMap((platform) => {
    if (!project[platform]) return [`the React Native CLI finds no ${platform} project`]
    const declared = Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform])
    return reportMissingValues({ required, declared, location: `the libraries linked on ${platform}` })
  })
}

export async function checkCodegen () {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`
  rmSync(outputDirectory, { recursive: true, force: true })
  await runCommand(process.execPath, [CODEGEN_PATH, '--path', '.', '--targetPlatform', 'all', '--outputPath', outputDirectory])
  const providerPath = `${outputDirectory}/build/generated/ios/ReactAppDependencyProvider`
  return existsSync(providerPath) ? [] : [`codegen did not write ${providerPath}`]
}

export async function checkReleaseBundle (platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  await runCommand(process.execPath, [
    CLI_PATH, 'bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`
  ])
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`
  await runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${OUTPUT_DIRECTORY}/${platform}.hbc`, bundlePath])

  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sections
    .flatMap((section) => section.map.sources)
    .map((sourcePath) => relative('.', sourcePath))
    .filter((sourcePath) => /^(dev|test)[\\/]/.test(sourcePath))
    .map((sourcePath) => `the ${platform} bundle contains ${sourcePath}`)
}
