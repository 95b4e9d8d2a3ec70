import { defineConfig } from '@playwright/test'

import testConfig from '../../playwright.config.js'

export default defineConfig(testConfig, {
  testDir: '.',
  outputDir: '../../build/playwright-screenshots',
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } }
})
