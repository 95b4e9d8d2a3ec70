import { existsSync, readFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { escapeRegExp } from 'es-toolkit'

const MAX_WORKER_COUNT = 8

function readJson (path) {
  return JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'))
}

function hasOnlyEsModules ({ type, exports = {} }) {
  return type === 'module' && !JSON.stringify(exports).includes('"require"')
}

// Jest loads CommonJS, so every installed package that ships only ES modules goes through Babel.
const esModulePackages = Object.keys(readJson('package-lock.json').packages)
  .filter((directory) => directory && existsSync(new URL(directory, import.meta.url)))
  .map((directory) => readJson(`${directory}/package.json`))
  .filter(hasOnlyEsModules)
  .map((manifest) => escapeRegExp(manifest.name))

// These resolve to untranspiled source or ES modules under the "react-native" condition.
const reactNativePackages = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'react-router-native'
]

const commonOptions = {
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${[...reactNativePackages, ...esModulePackages].join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js']
}

export default {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which halves the speed on two.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js']
    },
    {
      ...commonOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: [...commonOptions.setupFilesAfterEnv, '<rootDir>/test/support/setup-react-native.js'],
      testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{js,jsx}']
    },
    {
      ...commonOptions,
      displayName: 'interop',
      testMatch: ['<rootDir>/test/interop/**/*.test.js']
    }
  ]
}
