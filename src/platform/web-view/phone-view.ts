// A phone's browser view: what react-native-webview is told to load, and what its events mean.
import { File } from 'expo-file-system'
import type { HostInstance } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import type { WebView, WebViewProps } from 'react-native-webview'
import { createStore } from 'zustand'
import { isWebAddress, withoutFragment } from '@/lib/web/address'
import { statusFailure, type PageFailure } from '@/lib/web/failure'
import type { Signal } from '@/lib/web/signals'
import { PHONE_GLOBAL } from '@/lib/web/wire'
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import { fileToWrite } from '@/platform/files'
import type { Point } from '@/types/geometry'
import { BaseView } from './base-view'
import type { WebSurfaceHandle } from './types'

export interface Mounting {
  /** Changes for a new native view. Null while there is none. */
  key: number | null
  uri: string
  /** Counts loads, since an unchanged `source` would start none. */
  loads: number
  /** False until the page script reports in: Android announces a failed load as loaded first. */
  shown: boolean
}

/** Frames inside a page may also be made of these. */
const isInnerAddress = (url: string) => /^(about|blob|data):/i.test(url)

export class PhoneView extends BaseView implements WebSurfaceHandle {
  readonly mounting = createStore<Mounting>(() => ({ key: null, uri: '', loads: 0, shown: false }))
  private native: WebView<object> | null = null
  private wrapper: HostInstance | null = null
  private position: Point = { x: 0, y: 0 }
  /** The last address whose page reported in. A failure takes the native history with it. */
  private lastShown: string | null = null

  attachNative = (native: WebView<object> | null): void => void (this.native = native)
  attachWrapper = (wrapper: HostInstance | null): void => void (this.wrapper = wrapper)

  scroll = (): Point => this.position
  focus = (): void => this.native?.requestFocus()
  forward = (): void => this.native?.goForward()

  back = (): void => {
    if (this.native) this.native.goBack()
    else if (this.lastShown) this.load(this.lastShown)
  }

  reload = (): void => {
    if (this.native && this.mounting.getState().shown) this.native.reload()
    else this.load(this.location.url)
  }

  load = (uri: string): void => {
    // A view that is on the page already would only scroll, or do nothing.
    if (withoutFragment(uri) === withoutFragment(this.location.url)) this.close()
    this.expect()
    this.report({ url: uri, title: '', loading: true })
    if (!this.script && !isWebAddress(uri)) return this.fail('load')
    this.mounting.setState(({ key, loads }) => ({ key: key ?? loads, uri, loads: loads + 1 }))
  }

  capture = async (target: string): Promise<void> => {
    const uri = await captureRef(this.wrapper!, { format: 'jpg', quality: JPEG_QUALITY })
    await new File(uri).move(fileToWrite(target))
  }

  override close(): void {
    super.close()
    this.mounting.setState({ key: null, shown: false })
  }

  protected write(wire: string, frame?: string): void {
    if (frame) return
    const call = `window.${PHONE_GLOBAL}?.receive?.(${JSON.stringify(wire)}); true`
    this.native?.injectJavaScript(call)
  }

  protected signalled(signal: Signal): void {
    if (signal.type === 'hello') {
      this.arrive()
      this.link.watch()
      this.applyProps()
      this.lastShown = this.location.url
      // Android may finish loading before its late script reports in.
      this.report({ loading: !signal.loaded })
      this.mounting.setState({ shown: true })
    }
    if (signal.type === 'state' && !this.expecting) {
      this.position = signal.scroll
      this.report({ title: signal.title })
    }
  }

  private failAt(url: string | undefined, failure: PageFailure): void {
    const failed = url && isWebAddress(url) && !this.expecting ? url : this.location.url
    const canGoBack = !!this.lastShown && this.lastShown !== failed
    this.location = { ...this.location, url: failed, canGoBack, canGoForward: false }
    this.fail(failure)
  }

  readonly events = {
    onMessage: ({ nativeEvent }) => this.link.receive(nativeEvent.data, ''),
    onShouldStartLoadWithRequest: ({ url, isTopFrame, navigationType }) => {
      if (this.script) return isInnerAddress(url)
      // Android does not say which frame asks, so there every request is held to the top's rules.
      if (isTopFrame === false) return isWebAddress(url) || isInnerAddress(url)
      const allowed = isWebAddress(url) && (this.expecting || !this.props.follower)
      return allowed && navigationType !== 'formresubmit'
    },
    onNavigationStateChange: ({ url, loading, canGoBack, canGoForward }) => {
      if (this.mounting.getState().key === null || !(isWebAddress(url) || this.script)) return
      // No page answers a ping while the next one is on its way.
      if (loading) this.link.excuse()
      this.report({ url, loading: loading || this.expecting, canGoBack, canGoForward })
    },
    onError: ({ nativeEvent }) => this.failAt(nativeEvent.url, 'load'),
    onHttpError: ({ nativeEvent }) => {
      const failure = this.expecting && statusFailure(nativeEvent.statusCode)
      if (failure) this.failAt(nativeEvent.url, failure)
    },
    // With a handler, iOS drops the download.
    onFileDownload: ({ nativeEvent: { downloadUrl } }) => {
      if (this.expecting) this.failAt(downloadUrl, 'file')
      else this.notify({ type: 'file', url: downloadUrl })
    },
    onContentProcessDidTerminate: () => this.failAt(undefined, 'crashed'),
    onRenderProcessGone: () => this.failAt(undefined, 'crashed'),
  } satisfies WebViewProps
}
