// On a phone a tool is a hidden web view with no network. Its script is an asset, not app code.
import deckReader from '@script/deck-reader.txt'
import pdfReader from '@script/pdf-reader.txt'
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { create } from 'zustand'
import { fromText, READY, toText } from './text-messages'
import type { ToolName, Workshop } from './types'

const SCRIPTS: Record<ToolName, number> = { 'pdf-reader': pdfReader, 'deck-reader': deckReader }

/** Workers and wasm need a real origin. Nothing can be at this one: `.invalid` never resolves. */
const ORIGIN = 'https://workshop.invalid/'
const POLICY = "default-src blob: data: 'unsafe-inline' 'unsafe-eval' 'wasm-unsafe-eval'"
const PAGE = {
  html: `<!doctype html><meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
  baseUrl: ORIGIN,
}

const useViews = create<{ views: ReactElement[] }>(() => ({ views: [] }))
let lastKey = 0

async function readScript(name: ToolName): Promise<string> {
  const asset = await Asset.fromModule(SCRIPTS[name]).downloadAsync()
  return new File(asset.localUri!).text()
}

export const workshop: Workshop = {
  connect(name, { onMessage, onStopped }) {
    const key = String(++lastKey)
    let view: WebView<object> | null = null
    let waiting: unknown[] | null = []
    let closed = false

    function send(message: unknown): void {
      if (waiting) waiting.push(message)
      else view?.injectJavaScript(`receiveFromApp(${JSON.stringify(toText(message))}); true`)
    }

    function receive(text: string): void {
      if (text !== READY) return onMessage(fromText(text))
      const held = waiting ?? []
      waiting = null
      held.forEach(send)
    }

    function mount(script: string): void {
      if (closed) return
      const element = (
        <WebView<object>
          key={key}
          ref={(mounted) => void (view = mounted)}
          source={PAGE}
          // Android may inject it more than once.
          injectedJavaScript={`window.receiveFromApp || function () {${script}\n}(); true`}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => url === ORIGIN || url === 'about:blank'}
          onMessage={(event) => receive(event.nativeEvent.data)}
          onError={onStopped}
          onContentProcessDidTerminate={onStopped}
          onRenderProcessGone={onStopped}
        />
      )
      useViews.setState(({ views }) => ({ views: [...views, element] }))
    }

    readScript(name).then(mount, onStopped)
    return {
      send,
      close() {
        closed = true
        useViews.setState(({ views }) => ({ views: views.filter((other) => other.key !== key) }))
      },
    }
  },

  Host: function WorkshopHost() {
    return (
      <View aria-hidden style={styles.hidden}>
        {useViews((state) => state.views)}
      </View>
    )
  },
}

// iOS makes a web view only once it is in a window, so it cannot be left out of the layout.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
})
