// A web view that loads nothing. A test reads its props, calls its handlers and checks its commands.
import { useEffect, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

const COMMANDS = [
  'injectJavaScript',
  'postMessage',
  'goBack',
  'goForward',
  'reload',
  'stopLoading',
  'requestFocus',
]

/** The mounted views, oldest first: `{ props, injectJavaScript, reload, … }`. */
export const webViews = []

export function WebView({ ref, ...props }) {
  const [view] = useState(() => Object.fromEntries(COMMANDS.map((name) => [name, jest.fn()])))
  useImperativeHandle(ref, () => view)
  useEffect(() => void Object.assign(view, { props }))
  useEffect(() => {
    webViews.push(view)
    return () => void webViews.splice(webViews.indexOf(view), 1)
  }, [view])
  return <View testID="web-view" {...props} />
}

export default WebView
