// What every browser test gets: the app in a fresh profile, and sites that close with the test.
import { test as base, expect } from '@playwright/test'
import { launchApp, type LaunchOptions, type RunningApp } from './driver/launch'
import { serveSite, type Site } from './driver/site'

export const test = base.extend<{
  appOptions: LaunchOptions
  app: RunningApp
  serve: typeof serveSite
}>({
  appOptions: [{}, { option: true }],
  async app({ appOptions }, provide) {
    const app = await launchApp(appOptions)
    await provide(app)
    await app.close()
    expect(app.errors).toEqual([])
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async serve({}, provide) {
    const sites: Site[] = []
    await provide(async (routes) => {
      const site = await serveSite(routes)
      sites.push(site)
      return site
    })
    for (const site of sites) site.close()
  },
})

export { expect }
