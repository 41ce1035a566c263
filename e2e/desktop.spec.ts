// The launcher, as the packed archive runs it outside the checkout.
import { execFileSync, spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { unzipSync } from 'fflate'
import { ROOT } from '../desktop/build'
import { ensureBrowser } from '../desktop/install-browser'
import { createDeck, openDeck, slideCount } from './driver/deck'
import { importFile } from './driver/import'
import { LOOPBACK_ONLY } from './driver/launch'
import { makePdf, readPageNumber } from './driver/make-pdf'
import { colourOn, plugDisplay } from './driver/output'
import { present } from './driver/show'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

test.skip(process.platform !== 'linux', 'It wraps the browser in a shell script.')

const cleanUps = []
test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
})

function unpack(folder) {
  const archive = path.join(folder, 'app.zip')
  execFileSync('npm', ['run', '-s', 'pack', '--', archive], { cwd: ROOT })
  for (const [name, bytes] of Object.entries(unzipSync(fs.readFileSync(archive)))) {
    if (name.endsWith('/')) continue
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true })
    fs.writeFileSync(path.join(folder, name), bytes)
  }
  return path.join(folder, 'web-presentation')
}

/** The browser is the real one, with a port for the test. It is headless unless HEADED is set. */
function environment(folder) {
  const wrapper = path.join(folder, 'browser')
  const flags = `${process.env.HEADED ? '' : '--headless'} --remote-debugging-port=0 '${LOOPBACK_ONLY}'`
  fs.writeFileSync(wrapper, `#!/bin/sh\nexec '${ensureBrowser()}' ${flags} "$@"`, { mode: 0o755 })
  return {
    DISPLAY: 'none',
    ...process.env,
    CHROMIUM: wrapper,
    WEB_PRESENTATION_DATA: path.join(folder, 'data'),
  }
}

async function start(cwd, env) {
  const launcher = spawn(process.execPath, ['start.cjs'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(launcher, 'exit')
  const stop = () => (launcher.kill('SIGINT'), exited)
  cleanUps.push(stop)
  expect(String(await Promise.race([once(launcher.stdout, 'data'), exited]))).toContain('is open')
  const portFile = path.join(env.WEB_PRESENTATION_DATA, 'DevToolsActivePort')
  const browser = await chromium.connectOverCDP(
    `http://127.0.0.1:${parseInt(fs.readFileSync(portFile, 'utf8'))}`,
  )
  return { phone: browser.contexts()[0].pages()[0], exited, stop }
}

test('the archive runs the main job, and its decks outlive a move and a new build', async ({
  serve,
}) => {
  const site = await serve({
    '/': (_, response) =>
      response
        .writeHead(200, { 'content-type': 'text/html', 'x-frame-options': 'DENY' })
        .end('<body style="background: lime">Live'),
  })
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'web-presentation-pack-'))
  cleanUps.push(() => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 }))
  const app = unpack(folder)
  const env = environment(folder)
  const run = (extra) =>
    spawnSync(process.execPath, ['start.cjs'], {
      cwd: app,
      env: { ...env, ...extra },
      encoding: 'utf8',
    })

  const notices = fs.readFileSync(path.join(app, 'THIRD-PARTY-NOTICES.txt'), 'utf8')
  for (const words of ['\nreact 19', 'chrome-launcher', 'PDFium', 'SIL OPEN FONT LICENSE'])
    expect(notices.includes(words), words).toBe(true)
  for (const [extra, words] of [
    [{ DISPLAY: '', WAYLAND_DISPLAY: '' }, 'no display'],
    [{ CHROMIUM: path.join(folder, 'missing') }, 'no such file'],
    [{ CHROMIUM: '/bin/false' }, 'closed before the app opened'],
  ]) {
    expect(run(extra)).toMatchObject({ status: 1, stderr: expect.stringContaining(words) })
  }

  const first = await start(app, env)
  expect(run()).toMatchObject({ status: 0, stdout: expect.stringContaining('already open') })
  await createDeck(first.phone)
  await importFile(first.phone, await makePdf(1))
  await addWebSlide(first.phone, site.url)
  await present(first.phone)
  const output = await plugDisplay(first.phone)
  await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(1)
  await first.phone.keyboard.press('PageDown')
  await expect.poll(() => colourOn(output)).toBe('lime')
  await first.phone.close()
  expect(await first.exited).toEqual([0, null])

  const moved = path.join(folder, 'moved here')
  fs.renameSync(app, moved)
  fs.appendFileSync(path.join(moved, 'extension', 'index.html'), '<meta name="rebuilt">')
  const second = await start(moved, env)
  await openDeck(second.phone, 'Talk')
  expect(await slideCount(second.phone)).toBe(2)
  await expect(second.phone.locator('meta[name=rebuilt]')).toBeAttached()
  expect(await second.stop()).toEqual([0, null])
})
