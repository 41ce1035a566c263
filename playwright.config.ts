import { defineConfig } from '@playwright/test'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/driver/set-up.ts',
  fullyParallel: true,
  workers: '50%',
  // Generous, since no test here measures time.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
})
