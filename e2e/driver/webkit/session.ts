// WebKitGTK's MiniBrowser on a virtual screen, driven by the WebDriver protocol.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import type { Readable } from 'node:stream'
import { expect } from '@playwright/test'
import { serveSite } from '../site'

export interface Session {
  /** A command such as `/url`. With no body it is a GET. */
  send<Result>(command: string, body?: object): Promise<Result>
  close(): Promise<void>
}

const CAPABILITIES = {
  alwaysMatch: {
    'webkitgtk:browserOptions': { args: ['--automation', '--autoplay-policy=allow'] },
  },
}

async function call<Result>(method: string, url: string, body?: object): Promise<Result> {
  const response = await fetch(url, { method, body: JSON.stringify(body) })
  const { value } = await response.json()
  if (!response.ok) throw new Error(`${value.error}: ${value.message}`)
  return value
}

async function freeAddress(): Promise<URL> {
  const site = await serveSite({})
  site.close()
  return new URL(site.url)
}

export async function openSession(): Promise<Session> {
  const screen = spawn('Xvfb', ['-displayfd', '3', '-noreset'], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  })
  const [display] = await once(screen.stdio[3] as Readable, 'data')
  const { origin, port } = await freeAddress()
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
    env: { ...process.env, DISPLAY: `:${parseInt(display)}`, GDK_BACKEND: 'x11' },
  })
  // The browser ends with its screen.
  const stop = (): void => [driver, screen].forEach((child) => child.kill())
  try {
    await expect(() => call('GET', `${origin}/status`)).toPass()
    const { sessionId } = await call<{ sessionId: string }>('POST', `${origin}/session`, {
      capabilities: CAPABILITIES,
    })
    const session = `${origin}/session/${sessionId}`
    return {
      send: (command, body) => call(body ? 'POST' : 'GET', session + command, body),
      close: () => call<void>('DELETE', session).finally(stop),
    }
  } catch (error) {
    stop()
    throw error
  }
}
