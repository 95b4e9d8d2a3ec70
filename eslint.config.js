import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/',
  '@react-native-community/',
  '@react-native-documents/',
  '@sayem314/',
  'react-native-(?!svg|safe-area-context)'
]
const NATIVE_LIBRARY_PATTERN = `^(${NATIVE_LIBRARIES.join('|')})`

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert'],
    message: 'These open a native window above the lock. Use Sheet or Dialog.'
  },
  { name: 'date-fns', message: 'Import each function by path, so that Metro bundles only the functions in use.' },
  { name: 'lucide-react-native', message: 'Import each icon by path, so that Metro bundles only the icons in use.' }
]

const URL_GLOBALS = ['URL', 'URLSearchParams']
const BROWSER_AND_NODE_GLOBALS = ['window', 'document', 'navigator', 'Buffer', 'process']

function restrictGlobals (names, message) {
  return names.map((name) => ({ name, message }))
}

/** Imports run one way: views -> core -> protocols -> shared. `layers` are those that `files` may not import. */
function restrictImports ({ files, layers, allowNativeLibraries = false, allowReact = false, allowRedux = false }) {
  const directories = [...layers, 'dev', 'test'].join('|')
  const patterns = [
    { regex: `^(#|(\\.\\./)+)(${directories})/`, message: 'This import crosses a layer boundary. See docs/architecture.md.' },
    { regex: '^node:', message: 'Hermes has no Node modules.' },
    !allowNativeLibraries && { regex: NATIVE_LIBRARY_PATTERN, message: 'Only src/platform imports native libraries.' },
    !allowReact && { regex: '^react(-native|-redux|-i18next)?$', message: 'This layer runs without React.' },
    !allowRedux && { regex: '^(@reduxjs/|redux)', message: 'This layer runs without Redux.' }
  ].filter(Boolean)
  return { files, rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS, patterns }] } }
}

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }),
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@stylistic/max-len': ['error', 130],
      'no-empty': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(URL_GLOBALS, "React Native's version misreads hosts. Import it from whatwg-url-minimum."),
        ...restrictGlobals(BROWSER_AND_NODE_GLOBALS, 'The app runs on Hermes, not in a browser or Node.')
      ]
    }
  },
  {
    files: ['src/views/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Read colors from the theme.' },
        { selector: 'Property[key.name="fontFamily"] > Literal', message: 'Read fonts from src/styles/typography.js.' },
        { selector: 'Literal[value="web"]', message: 'Nothing in src/ knows that a browser exists.' }
      ]
    }
  },
  restrictImports({ files: ['src/**'], layers: ['platform'], allowReact: true, allowRedux: true }),
  restrictImports({ files: ['src/views/**'], layers: ['platform', 'protocols'], allowReact: true, allowRedux: true }),
  restrictImports({ files: ['src/core/**'], layers: ['platform', 'views', 'styles'], allowRedux: true }),
  restrictImports({ files: ['src/protocols/**'], layers: ['platform', 'views', 'styles', 'locales', 'core'] }),
  restrictImports({ files: ['src/shared/**'], layers: ['platform', 'views', 'styles', 'locales', 'core', 'protocols'] }),
  restrictImports({
    files: ['src/platform/**'],
    layers: ['views', 'core', 'protocols'],
    allowNativeLibraries: true,
    allowReact: true
  }),
  { files: ['src/locales/**'], rules: { '@stylistic/max-len': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/preview/**', 'dev/screenshots/**', 'viewer/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } }
]
