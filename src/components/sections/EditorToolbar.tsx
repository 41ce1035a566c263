// What can be done with a whole deck: rehearse it, set its format, export it and present it.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { Tappable, type TappableProps } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { repository } from '@/data/repository'
import { useSheet } from '@/hooks/useSheet'
import { reportFailure } from '@/stores/toasts'
import { radius, size, space } from '@/tokens/theme'
import type { Presentation } from '@/types/deck'

export function EditorToolbar({ deck }: { deck: Presentation }): ReactElement {
  const navigation = useNavigation()
  const [sheet, openSheet] = useSheet()
  const { id: presentationId, slideIds } = deck
  const empty = slideIds.length === 0

  const start = (index: number, rehearse = false): void =>
    navigation.navigate('Present', { presentationId, index, rehearse })

  async function present(): Promise<void> {
    // Read afresh, since a show that has just ended may still be saving its place.
    const saved = await repository.presentations.get(presentationId)
    const resumeIndex = Math.min(saved?.lastSlideIndex ?? 0, slideIds.length - 1)
    if (resumeIndex === 0) return start(0)
    openSheet((close) => (
      <MenuSheet
        title="Pick up where you left off?"
        items={[
          {
            label: `Resume at slide ${resumeIndex + 1}`,
            icon: 'play',
            onPress: () => start(resumeIndex),
          },
          { label: 'Start from the beginning', icon: 'skip-back', onPress: () => start(0) },
        ]}
        onClose={close}
      />
    ))
  }

  return (
    <View style={styles.bar}>
      <View style={styles.tools}>
        <Tool label="Preview" icon="eye" disabled={empty} onPress={() => start(0, true)} />
        <Tool
          label="Output format"
          icon="monitor"
          onPress={() => navigation.navigate('OutputFormat', { presentationId })}
        />
        <Tool
          label="Export PDF"
          icon="share"
          disabled={empty}
          onPress={() => navigation.navigate('Export', { presentationId })}
        />
      </View>
      <Action
        tall
        kind="filled"
        label="Present"
        icon="play"
        disabled={empty}
        onPress={() => present().catch(reportFailure('The show could not start'))}
        style={styles.present}
      />
      {sheet}
    </View>
  )
}

function Tool({
  label,
  icon,
  ...press
}: { label: string; icon: GlyphName } & TappableProps): ReactElement {
  return (
    <Tappable {...press} style={styles.tool}>
      <Glyph name={icon} />
      <Type look="small" tone="textSoft" style={styles.label}>
        {label}
      </Type>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  // Large text sends Present to a line of its own.
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tight },
  tools: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', marginStart: -space.small },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.hair,
    borderRadius: radius.box,
  },
  label: { textAlign: 'center' },
  present: { flexGrow: 1 },
})
