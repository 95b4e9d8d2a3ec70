import { resolve } from 'node:path'
import { defineConfig } from '@playwright/test'

import { getLaunchOptions } from '#test/e2e/support/chromium.js'

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  globalSetup: resolve('test/e2e/support/global-setup.js'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000
  }
})
