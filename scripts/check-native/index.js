import { checkAndroidProject } from './android-project.js'
import { checkIosProject } from './ios-project.js'
import { checkNames } from './names.js'
import { readProjectFiles } from './project-files.js'
import { checkSyntax } from './syntax.js'
import { checkAutolinking, checkCodegen, checkReleaseBundle } from './toolchain.js'

/** Each check takes the project's files and returns a list of problems. */
const CHECKS = {
  syntax: checkSyntax,
  names: checkNames,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Android release bundle': () => checkReleaseBundle('android'),
  'iOS release bundle': () => checkReleaseBundle('ios')
}

async function runCheck (check, files) {
  try {
    return await check(files)
  } catch (error) {
    // Codegen prints its errors to stdout.
    return [error.message + (error.stdout ?? '')]
  }
}

const files = readProjectFiles()
for (const [checkName, check] of Object.entries(CHECKS)) {
  const problems = await runCheck(check, files)
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`)
  for (const problem of problems) console.log(`     ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}
