// What can be checked of the phone app without Xcode or the Android SDK.
import { defineConfig } from 'vitest/config'

const MINUTES = 60_000

export default defineConfig({
  test: {
    reporters: 'verbose',
    include: ['checks/*.check.ts'],
    testTimeout: 5 * MINUTES,
    hookTimeout: 20 * MINUTES,
  },
})
