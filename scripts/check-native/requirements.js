import { difference } from 'es-toolkit'

import { findMatches } from './project-files.js'

/** Schemes that appear in the source without being handled by the app. */
const FOREIGN_URL_SCHEMES = ['content', 'file', 'http', 'https', 'sftp', 'ssh']

/** Reads from src/ what the native projects must declare. */
export function getRequirements (files) {
  const findInSource = (pattern) => findMatches(files, /^src\//, pattern)
  const requirements = {
    androidPermissions: findInSource(/'(android\.permission\.\w+)'/g),
    androidDrawables: findInSource(/smallIcon: '(\w+)'/g),
    androidPackages: findInSource(/_PACKAGE = '([\w.]+)'/g),
    iosPermissions: findInSource(/'ios\.permission\.(\w+)'/g),
    bonjourTypes: findInSource(/SERVICE_TYPE = '([\w-]+)'/g).map((type) => `_${type}._tcp`),
    urlSchemes: difference(findInSource(/['`]([a-z][a-z\d+.-]*):\/\//g), FOREIGN_URL_SCHEMES),
    bundledPages: findInSource(/\/(\w+\/\w+\.html)['`]/g),
    fontFamilies: findMatches(files, /^src\/styles\/typography\.js$/, /'([A-Z]\w+-\w+)'/g)
  }
  // A pattern that has stopped matching would make its check pass for any project.
  for (const [name, values] of Object.entries(requirements)) {
    if (values.length === 0) throw new Error(`the pattern for ${name} matches nothing in src/`)
  }
  if (findInSource(/(requestNotifications)\(/g).length > 0) {
    requirements.androidPermissions.push('android.permission.POST_NOTIFICATIONS')
    requirements.iosPermissions.push('NOTIFICATIONS')
  }
  return requirements
}
