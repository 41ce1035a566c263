// The card of a running import, and the card of what it had to say.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Glyph } from '@/components/primitives/Glyph'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Meter } from '@/components/primitives/Meter'
import { Type } from '@/components/primitives/Type'
import { countOf } from '@/lib/deck/words'
import { dismissNotice, type ImportJob, type ImportNotice } from '@/stores/import/state'
import { radius, space, usePalette } from '@/tokens/theme'

export function JobCard({ job }: { job: ImportJob }): ReactElement {
  const palette = usePalette()
  const surface = { backgroundColor: palette.raised, borderColor: palette.lineStrong }
  return (
    <View testID="import-job" style={[styles.card, surface]}>
      <View style={styles.words}>
        <Type look="strong" numberOfLines={1}>
          {job.fileName}
        </Type>
        <Meter label={`Importing ${job.fileName}`} value={job.progress.share} />
        <Type look="figure" tone="textSoft">
          {job.progress.label}
        </Type>
      </View>
      <Action label="Cancel" disabled={!job.cancel} onPress={() => job.cancel?.()} />
    </View>
  )
}

/** Stands for the files that have no card of their own yet. */
export function QueueCard({
  count,
  onCancel,
}: {
  count: number
  onCancel: () => void
}): ReactElement {
  const palette = usePalette()
  return (
    <View style={[styles.card, { borderColor: palette.lineStrong }]}>
      <Type tone="textSoft" style={styles.words}>
        {countOf(count, 'more file')}
      </Type>
      <Action label="Cancel all" onPress={onCancel} />
    </View>
  )
}

export function NoticeCard({ notice }: { notice: ImportNotice }): ReactElement {
  const palette = usePalette()
  const failed = notice.tone === 'error'
  const surface = failed
    ? { backgroundColor: palette.accentTint, borderColor: palette.accentLine }
    : { backgroundColor: palette.raised, borderColor: palette.lineStrong }
  return (
    <View style={[styles.card, surface]}>
      <Glyph name={failed ? 'alert-triangle' : 'info'} tone={failed ? 'accentStrong' : 'text'} />
      <View role="alert" style={styles.words}>
        <Type look="strong" numberOfLines={1}>
          {notice.fileName}
        </Type>
        <Type testID="import-message">{notice.text}</Type>
      </View>
      <GlyphAction label="Dismiss" icon="x" onPress={() => dismissNotice(notice.id)} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderWidth: 1,
    borderRadius: radius.box,
  },
  words: { flex: 1, gap: space.tight },
})
