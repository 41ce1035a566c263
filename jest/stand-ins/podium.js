// The local module's Swift and Kotlin, as a recording, and the hardware that a test plugs into it.
import { File } from 'expo-file-system'
import { Platform, View } from 'react-native'

const { NativeModule } = globalThis.expo

function nativeModule(functions) {
  const recorded = Object.entries(functions).map(([name, body]) => [name, jest.fn(body)])
  return Object.assign(new NativeModule(), Object.fromEntries(recorded))
}

const fault = (code) => Object.assign(new Error(code), { code })

const state = { held: false, display: null, keys: [], whileTyping: [], captured: false }
const connected = { keys: false, pointer: false }
const passwords = new Map()

function reportOutput() {
  outputDisplay.emit('onOutputChange', state.held && state.display ? { output: state.display } : {})
}

async function readPdf(uri, password) {
  const file = new File(uri)
  const text = file.exists ? await file.text() : ''
  const [, json] = /^%PDF-\S+\n%(.*)/.exec(text) ?? []
  if (!json) throw fault('unreadable')
  const pdf = JSON.parse(json)
  if (pdf.password && pdf.password !== password) throw fault('password')
  return pdf
}

const outputDisplay = nativeModule({
  async setHeld(held) {
    state.held = held
    await Promise.resolve().then(reportOutput)
  },
})

const documents = nativeModule({
  async open(file, password) {
    const { sizes } = await readPdf(file, password)
    passwords.set(file, password)
    return sizes
  },
  async renderPage(file, page, region, jpegs) {
    await readPdf(file, passwords.get(file))
    for (const { target, ...size } of jpegs) {
      await new File(target).write(JSON.stringify({ page, region, ...size }))
    }
  },
  close: async (file) => void passwords.delete(file),
  ...(Platform.OS === 'ios' && {
    printDeck: async (file, target) => new File(target).write(pdfText(3)),
  }),
})

const keys = nativeModule({
  claim: async (keys, whileTyping) => void Object.assign(state, { keys, whileTyping }),
  isConnected: async () => connected.keys,
})

const pointer = nativeModule({
  setCaptured: async (captured) => void (state.captured = captured),
  isConnected: async () => connected.pointer,
})

export const modules = {
  PodiumOutputDisplay: outputDisplay,
  PodiumDocuments: documents,
  PodiumKeys: keys,
  PodiumPointer: pointer,
}

export const views = {
  PodiumOutputDisplay: (props) => <View testID="output-portal" {...props} />,
  PodiumWebViewGuard: (props) => <View testID="web-view-guard" {...props} />,
}

/** A file that the recording opens as a PDF. Each "JPEG" drawn from it is JSON that names its page. */
export function pdfText(pages, { password, size = { width: 960, height: 540 } } = {}) {
  return `%PDF-1.7\n%${JSON.stringify({ password, sizes: Array(pages).fill(size) })}\nstartxref\n0\n%%EOF\n`
}

export const hardware = {
  isDisplayHeld: () => state.held,

  plugDisplay(display = { width: 1920, height: 1080, pixelRatio: 1 }) {
    state.display = display
    reportOutput()
  },

  unplugDisplay: () => hardware.plugDisplay(null),

  /** Says whether the app took the key. */
  pressKey(key, { repeat = false, typing = false } = {}) {
    const taken = (typing ? state.whileTyping : state.keys).includes(key)
    if (taken) keys.emit('onClaimedKey', { key, repeat, typing })
    return taken
  },

  /** Says whether the app took the signal. */
  sendPointer(kind, x, y, steps = 0) {
    if (state.captured) pointer.emit('onPointerSignal', { kind, x, y, steps })
    return state.captured
  },

  /** `device` is 'keys' or 'pointer'. */
  connect(device, isConnected = true) {
    connected[device] = isConnected
    if (device === 'keys') keys.emit('onKeyboardConnection', { connected: isConnected })
    else pointer.emit('onPointerConnection', { connected: isConnected })
  },
}
