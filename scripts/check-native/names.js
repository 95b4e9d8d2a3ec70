import { reportMissingValues } from './problems.js'
import { filterPaths, findMatches } from './project-files.js'
import { getRequirements } from './requirements.js'

const TEMPLATE_NAME_PATTERN = /hello ?world|hello app|org\.reactjs|powered by react native/i

/** iOS finds a font by its PostScript name, which an OpenType file with CFF outlines holds as plain text. */
function hasPostScriptName (files, family) {
  return files[`assets/fonts/${family}.otf`]?.includes(family)
}

/** Checks the names that JavaScript and the native projects must agree on. */
export function checkNames (files) {
  const required = [JSON.parse(files['app.json']).name]
  const androidNames = findMatches(files, /\.kt$/, /getMainComponentName\(\): String = "(\w+)"/g)
  const iosNames = findMatches(files, /\.swift$/, /withModuleName: "(\w+)"/g)
  const templatePaths = filterPaths(files, /^(android|ios)\//).filter((path) => TEMPLATE_NAME_PATTERN.test(files[path]))
  const misnamedFonts = getRequirements(files).fontFamilies.filter((family) => !hasPostScriptName(files, family))
  return [
    ...reportMissingValues({ required, declared: androidNames, location: 'getMainComponentName' }),
    ...reportMissingValues({ required, declared: iosNames, location: 'startReactNative' }),
    ...templatePaths.map((path) => `${path} contains a name from the React Native template`),
    ...misnamedFonts.map((family) => `assets/fonts/${family}.otf is not a font with the PostScript name ${family}`)
  ]
}
