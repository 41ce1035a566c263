// A running show, in the colours of a dark room.
import { StatusBar } from 'expo-status-bar'
import { memo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ShowConsole } from '@/components/sections/ShowConsole'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useShowSession } from '@/hooks/useShowSession'
import { useShow } from '@/stores/show'
import { output, PaletteContext, palettes } from '@/tokens/theme'
import type { Size } from '@/types/geometry'
import type { ScreenProps } from '@/types/routes'

const Console = memo(ShowConsole)

export function PresentScreen({ route, navigation }: ScreenProps<'Present'>): ReactElement {
  const problem = useShowSession(route.params)
  // The audience's stage follows the show itself, and paints a move before the console catches up.
  const latest = useShow((store) => store.show)
  const late = useAfterPaint(latest)
  const show = latest && late && latest.index !== late.index ? late : latest
  // Measured, since with a display connected iOS may give that display's size as the window's.
  const [screen, setScreen] = useState<Size>()
  return (
    <PaletteContext value={palettes.ink}>
      <StatusBar hidden style="light" />
      <View style={styles.screen} onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}>
        {show && screen && <Console show={show} screen={screen} />}
        {!show && problem && (
          <EmptyState icon="alert-circle" title="The show cannot start" message={problem}>
            <Action label="Back" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </View>
    </PaletteContext>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: output.black },
})
