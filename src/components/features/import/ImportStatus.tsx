// A deck's running imports, the question that one of them asks, and the messages that they left.
import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useImports } from '@/stores/import/state'
import { size, space } from '@/tokens/theme'
import { JobCard, NoticeCard } from './ImportCards'

export function ImportStatus({ presentationId }: { presentationId: string }): ReactElement | null {
  // A screen under a running show must neither redraw nor raise a sheet over it.
  return useIsFocused() ? <Status presentationId={presentationId} /> : null
}

function Status({ presentationId }: { presentationId: string }): ReactElement | null {
  const all = useImports()
  const jobs = all.jobs.filter((job) => job.presentationId === presentationId)
  const notices = all.notices.filter((notice) => notice.presentationId === presentationId)
  if (jobs.length + notices.length === 0) return null
  return (
    <ScrollView style={styles.box} contentContainerStyle={styles.cards}>
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  box: { flexGrow: 0, flexShrink: 1, maxHeight: size.settingRow * 3.5 },
  cards: { gap: space.small, paddingHorizontal: space.gutter, paddingBottom: space.small },
})
