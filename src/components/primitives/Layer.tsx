// Draws sheets above the whole app, wherever in the tree they are declared.
import { NavigationContext } from '@react-navigation/native'
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { dialogs } from '@/platform/dialog'
import { PaletteContext, usePalette } from '@/tokens/theme'

const useLayers = create<ReadonlyMap<string, ReactNode>>(() => new Map())

/** Whether this is the uppermost layer. */
export function useIsOnTop(id: string): boolean {
  return useLayers((layers) => [...layers.keys()].at(-1) === id)
}

/** Its children keep the palette and the screen's navigation, but no other context of their place. */
export function Layer({ id, children }: { id: string; children: ReactNode }): null {
  const palette = usePalette()
  const navigation = useContext(NavigationContext)
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <PaletteContext value={palette}>{children}</PaletteContext>
      </NavigationContext>
    )
    useLayers.setState((layers) => new Map(layers).set(id, content), true)
  })
  useLayoutEffect(
    () => () =>
      useLayers.setState((layers) => new Map([...layers].filter(([key]) => key !== id)), true),
    [id],
  )
  return null
}

/** Holds the app and the layers over it. Only the uppermost can be reached. */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers()]
  const covered = layers.length > 0
  const restoreFocus = useRef<() => void>(undefined)

  // Noted before the layer renders, since its first field takes the focus as it mounts.
  useEffect(
    () =>
      useLayers.subscribe((next, previous) => {
        if (previous.size === 0 && next.size > 0) restoreFocus.current ??= dialogs.rememberFocus()
      }),
    [],
  )
  useEffect(() => {
    if (covered) return
    restoreFocus.current?.()
    restoreFocus.current = undefined
  }, [covered])

  // A phone would otherwise flatten these views while they are reachable, and so take every screen
  // out of the window and put it back each time that a sheet opens or closes.
  return (
    <>
      <View collapsable={false} style={styles.app} {...(covered && dialogs.unreachable)}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...(index < layers.length - 1 && dialogs.unreachable)}
        >
          {content}
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({ app: { flex: 1 } })
