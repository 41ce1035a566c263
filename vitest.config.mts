import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,modules,desktop,scripts}/**/*.test.ts'],
    setupFiles: ['scripts/seed-properties.ts'],
    testTimeout: 30_000,
  },
})
