// What the phone shows after its screens have failed to render. A show waits behind a black output.
import type { ReactElement } from 'react'
import { Action } from '@/components/primitives/Action'
import { Notice } from '@/components/primitives/Notice'
import { useShow } from '@/stores/show'
import { PaletteContext, palettes } from '@/tokens/theme'

interface Props {
  reason: string
  /** Goes back to the screen that failed. */
  onResume: () => void
  /** Goes to the Library. */
  onLeave: () => void
}

export function RecoveryScreen({ reason, onResume, onLeave }: Props): ReactElement {
  const inShow = useShow(({ show }) => show !== null)
  const palette = inShow ? palettes.ink : palettes.paper
  const comfort = inShow ? 'The display is black and your place is kept.' : 'Your decks are safe.'
  return (
    <PaletteContext value={palette}>
      <Notice
        icon="alert-triangle"
        title="This screen could not be drawn"
        message={`${comfort}\n${reason}`}
      >
        <Action
          label={inShow ? 'Resume show' : 'Try again'}
          kind="filled"
          tall
          onPress={onResume}
        />
        <Action label={inShow ? 'End show' : 'Go to Library'} onPress={onLeave} />
      </Notice>
    </PaletteContext>
  )
}
