// The mirror as an iPhone has it: three WebKit views that run the bundled scripts over the phone's
// transport, joined by the app's relay. A socket stands in for react-native-webview's bridge.
import { once } from 'node:events'
import fs from 'node:fs'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { Server } from 'ws'
import { EXTENSION_DIR } from '../../../desktop/build'
import { shownView } from '../../../src/lib/mirror/decision'
import { Relay, type Post } from '../../../src/lib/mirror/relay'
import type { Boot } from '../../../src/lib/mirror/wire'
import { CARRIED, PHONE_GLOBAL, type Greeting } from '../../../src/lib/web/wire'
import { reply, serveSite } from '../site'
import { openSession } from './session'
import { WebKitWindow } from './window'

type Role = Boot['role']

export interface WebKitMirror extends Record<Role, WebKitWindow> {
  /** MiniBrowser injects no script, so a test's page begins with this tag. */
  injected: string
  /** Loads the leader, and then the follower if the relay asks for one. */
  present(url: string): Promise<void>
  mode(): 'live' | 'stream' | null
  isTyping(): boolean
  /** Evaluates an expression with `document` as the one that the audience sees. Null if it throws. */
  readOutput<Value>(expression: string): Promise<Value | null>
  close(): Promise<void>
}

/** The socket is opened, and its `send` taken, before the guard starts. */
function scriptFor(boot: Boot, port: number): string {
  const interactive = boot.role === 'leader'
  const greeting: Greeting = { boot: JSON.stringify(boot), interactive, width: 1280, scale: 1 }
  const bundle = boot.role === 'replica' ? 'replica.js' : 'page.js'
  return `{
    document.currentScript?.remove()
    const inbox = (window.${PHONE_GLOBAL} = ${JSON.stringify(greeting)})
    const socket = new WebSocket('ws://127.0.0.1:${port}/' + (window === top ? '${boot.role}' : 'frame'))
    const send = socket.send.bind(socket)
    const opened = new Promise((resolve) => (socket.onopen = resolve))
    socket.onmessage = ({ data }) => inbox.receive(data)
    window.ReactNativeWebView = { postMessage: (text) => void opened.then(() => send(text)) }
  } ${fs.readFileSync(path.join(EXTENSION_DIR, 'scripts', bundle), 'utf8')}`
}

export async function openMirror(): Promise<WebKitMirror> {
  const session = await openSession()
  const open = (): Promise<WebKitWindow> => WebKitWindow.open(session)
  const [replica, follower, leader] = [await open(), await open(), await open()]
  const server = new Server({ host: '127.0.0.1', port: 0 })
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  let loading: Boot = { role: 'leader' }
  const scripts = await serveSite({
    '/': (...exchange) => reply('text/javascript', scriptFor(loading, port))(...exchange),
  })
  const relay = new Relay(({ leaderReady }) => leaderReady && server.emit('leaderReady'))
  const posts: Partial<Record<Role, Post>> = {}
  const mode = (): 'live' | 'stream' | null => shownView(relay.state.decision)

  server.on('connection', (socket, { url }) => {
    const role = url!.slice(1) as Role
    const post: Post = (posts[role] = (message) => socket.send(CARRIED + message))
    if (role === 'follower') relay.addFollower(post)
    socket.on('message', (wire: string) => {
      if (wire[0] !== CARRIED) return
      if (role === 'leader') relay.hearLeader(wire.slice(1), '')
      if (role === 'follower') relay.hearFollower(wire.slice(1), '')
      if (role === 'replica') relay.hearReplica(wire.slice(1), post, 'output')
    })
  })

  return {
    leader,
    follower,
    replica,
    injected: `<script src="${scripts.url}"></script>`,
    mode,
    isTyping: () => relay.state.typing,
    async present(url) {
      await replica.load('data:text/html,<!doctype html><body style="margin: 0">')
      const script = scriptFor({ role: 'replica', offline: false }, port)
      await replica.evaluate(`void (() => { ${script} })()`)
      relay.start((message) => posts.leader?.(message), null)
      relay.setActive(true)
      relay.happen({ type: 'plugged', plugged: true })
      await Promise.all([once(server, 'leaderReady'), leader.load(url)])
      relay.happen({ type: 'address', address: url, moving: false })
      const { seed, decision } = relay.state
      if (!decision.live) return
      loading = { role: 'follower', seed, hasMedia: decision.live.hasMedia }
      await follower.load(url)
      loading = { role: 'leader' }
    },
    readOutput(expression) {
      const live = mode() === 'live'
      const copy = `document.querySelector('iframe[style*="opacity: 1"]')?.contentDocument`
      const read = `(document) => { try { return ${expression} } catch { return null } }`
      return (live ? follower : replica).evaluate(`(${read})(${live ? 'document' : copy})`)
    },
    async close() {
      await session.close()
      server.close()
      scripts.close()
    },
  }
}
