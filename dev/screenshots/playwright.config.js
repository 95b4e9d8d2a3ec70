import { defineConfig } from '@playwright/test'

import testConfig from '../../playwright.config.js'

const { launchOptions } = testConfig.use

export default defineConfig(testConfig, {
  testDir: '.',
  outputDir: '../../build/playwright-screenshots',
  timeout: 300_000,
  use: {
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    // In a process of its own, the viewer's frame would miss the emulated scale factor and paint later than the app.
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-site-isolation-trials'] }
  }
})
