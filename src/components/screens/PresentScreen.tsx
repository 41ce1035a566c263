// A running show.
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { ShowStage } from '@/components/features/stage/ShowStage'
import { Action } from '@/components/primitives/Action'
import { Type } from '@/components/primitives/Type'
import { useShowKeys } from '@/hooks/useShowKeys'
import { useShowSession } from '@/hooks/useShowSession'
import { currentSlide, showMode } from '@/lib/show/selectors'
import { displayWindow } from '@/platform/output-display'
import { dispatch, useShow } from '@/stores/show'
import { output, PaletteContext, palettes } from '@/tokens/theme'
import type { ScreenProps } from '@/types/routes'

export function PresentScreen({ route, navigation }: ScreenProps<'Present'>): ReactElement {
  const problem = useShowSession(route.params)
  const show = useShow((store) => store.show)
  const { width, height } = useWindowDimensions()
  const single = !show || showMode(show) === 'single'
  useShowKeys()
  return (
    <PaletteContext value={palettes.ink}>
      <View
        testID={show ? `show-${showMode(show)}` : undefined}
        style={{ flex: 1, backgroundColor: output.black }}
      >
        <ShowStage view="phone" size={{ width, height: single ? height - 50 : height / 2 }} />
        {problem && <Type>{problem}</Type>}
        {show && !single && (
          <>
            <Type testID="position">{`${show.index + 1} / ${show.slides.length}`}</Type>
            <Type>{currentSlide(show).notes}</Type>
            <Action label="Prev" onPress={() => dispatch({ action: 'prev' })} />
            <Action label="Next" onPress={() => dispatch({ action: 'next' })} />
            <Action label="Blank" onPress={() => dispatch({ action: 'blank' })} />
          </>
        )}
        <View style={{ flexDirection: 'row' }}>
          {show && single && (
            <Action label="Open output window" onPress={() => void displayWindow.open?.()} />
          )}
          <Action label="End show" onPress={() => navigation.goBack()} />
        </View>
      </View>
    </PaletteContext>
  )
}
