// The steps of an export: its one option, its progress, and its result.
import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { PageSnapshot } from '@/components/features/web/PageSnapshot'
import { Action } from '@/components/primitives/Action'
import { Group } from '@/components/primitives/Group'
import { Meter } from '@/components/primitives/Meter'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { Type } from '@/components/primitives/Type'
import { useExport, type WantedSnapshot } from '@/hooks/useExport'
import { countOf } from '@/lib/deck/words'
import { exportCaveats } from '@/lib/export/words'
import { size, space } from '@/tokens/theme'
import type { Presentation } from '@/types/deck'

function LoadingPage({ slide, ...snapshot }: WantedSnapshot): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter
  return <PageSnapshot {...snapshot} url={slide.sourceRef} scroll={slide.scroll} width={width} />
}

export function ExportPanel({ deck }: { deck: Presentation }): ReactElement {
  const { state, start, cancel, share } = useExport(deck)
  const [withNotes, setWithNotes] = useState(false)

  if (state.phase === 'running') {
    const { done, total, wanted } = state
    return (
      <View style={styles.stack}>
        <Type look="subtitle">
          {done < total ? `Slide ${done + 1} of ${total}` : 'Writing the PDF…'}
        </Type>
        <Meter label="Export progress" value={done / total} />
        <Action label="Cancel" onPress={cancel} />
        {wanted && <LoadingPage key={wanted.slide.id} {...wanted} />}
      </View>
    )
  }

  if (state.phase === 'done') {
    return (
      <View style={styles.stack}>
        <Type role="heading" aria-level={2} look="subtitle">
          Your PDF is ready
        </Type>
        {exportCaveats(state.result).map((caveat) => (
          <Type key={caveat} role="alert" tone="accentStrong">
            {caveat}
          </Type>
        ))}
        <Action
          tall
          kind="filled"
          label="Share or save again"
          icon="share"
          onPress={() => share(state.result)}
        />
      </View>
    )
  }

  return (
    <>
      <View style={styles.stack}>
        <Type role="heading" aria-level={2} look="subtitle" numberOfLines={2}>
          {deck.title}
        </Type>
        <Type tone="textSoft">
          {countOf(deck.slideIds.length, 'slide')}, a page each. Web slides are photographed as they
          are now, and videos show their first frame.
        </Type>
      </View>
      <Group label="Options">
        <SwitchRow
          icon="file-text"
          label="Include notes"
          detail="Each slide’s notes follow it on a page of their own"
          value={withNotes}
          onChange={setWithNotes}
        />
      </Group>
      {state.error && (
        <Type role="alert" tone="accentStrong">
          {state.error}
        </Type>
      )}
      <Action
        tall
        kind="filled"
        label="Export"
        icon="share"
        disabled={deck.slideIds.length === 0}
        onPress={() => start(withNotes)}
      />
    </>
  )
}

const styles = StyleSheet.create({ stack: { gap: space.medium } })
