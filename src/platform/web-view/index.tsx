// A phone's web view: react-native-webview with no chrome, hidden until its page reports in.
import { WebViewGuard } from '@modules/podium'
import pageScript from '@script/page'
import replicaScript from '@script/replica'
import { useImperativeHandle, useLayoutEffect, useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { useStore } from 'zustand'
import { PHONE_GLOBAL, type Greeting } from '@/lib/web/wire'
import { PHONE_SETTINGS } from './phone-settings'
import { PhoneView } from './phone-view'
import type { WebSurfaceProps } from './types'

const EMPTY_DOCUMENT = { html: '<!doctype html><body style="margin: 0">' }

/** Android may run it late or not at all at a document's start, so it also runs at the end. */
function runOnce(script: string, greeting: Greeting): string {
  const inbox = `window.${PHONE_GLOBAL}`
  return `if (!${inbox}) { ${inbox} = ${JSON.stringify(greeting)};\n${script}\n} true`
}

export function WebSurface({ ref, ...props }: WebSurfaceProps): ReactElement {
  const { viewport, scale, interactive } = props
  const [{ boot, source, follower = false }] = useState(props)
  const [isApart, setApart] = useState(false)
  const [view] = useState(() => new PhoneView(props))
  const { attachNative, attachWrapper, events } = view
  const { key, uri, loads, shown } = useStore(view.mounting)

  useLayoutEffect(() => view.update(props))
  useLayoutEffect(() => {
    view.reload()
    return () => view.close()
  }, [view])
  useImperativeHandle(ref, () => view, [view])

  const isReplica = 'script' in source
  const greeting = { boot, interactive, scale, width: viewport.width }
  const script = runOnce(isReplica ? replicaScript : pageScript, greeting)
  // Naming the default method on every other load makes a repeated address a new source.
  const address = { uri, method: loads % 2 ? undefined : 'GET' }
  const waits = follower && WebViewGuard && !isApart
  return (
    <View
      ref={attachWrapper}
      collapsable={false}
      aria-hidden={!interactive}
      style={{
        width: viewport.width * scale,
        height: viewport.height * scale,
        opacity: shown ? 1 : 0,
        pointerEvents: interactive ? 'auto' : 'none',
      }}
    >
      {key !== null && (
        <WebView<object>
          key={key}
          ref={attachNative}
          {...PHONE_SETTINGS}
          {...events}
          source={isReplica ? EMPTY_DOCUMENT : waits ? undefined : address}
          // On Android this would wipe the leader's cookies, so there the guard keeps a view apart.
          incognito={follower && Platform.OS === 'ios'}
          thirdPartyCookiesEnabled={!isReplica}
          // The replica needs its document's head and body, which are not there at the start.
          injectedJavaScriptBeforeContentLoaded={isReplica ? undefined : script}
          injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
          injectedJavaScript={script}
        />
      )}
      {key !== null && WebViewGuard && !isReplica && (
        <WebViewGuard
          key={`guard ${key}`}
          // The browser's error page is left to the later runs, which have a document to remove.
          script={`if (location.protocol !== 'chrome-error:') { ${script} }`}
          apart={follower}
          onApart={() => setApart(true)}
          onDownload={events.onFileDownload}
        />
      )}
    </View>
  )
}
