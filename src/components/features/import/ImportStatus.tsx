// A deck's running imports, the question that one of them asks, and the messages that they left.
import { useIsFocused } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useImportPace } from '@/hooks/useImportPace'
import { cancelImports, useImports, type ImportJob, type Imports } from '@/stores/import/state'
import { space } from '@/tokens/theme'
import { JobCard, NoticeCard, QueueCard } from './ImportCards'
import { PasswordSheet } from './PasswordSheet'
import { SplitSheet } from './SplitSheet'

/** A card for each of many files would make every step of their import redraw them all. */
const LISTED_JOBS = 2

export function ImportStatus({ presentationId }: { presentationId: string }): ReactElement | null {
  // A screen under a running show must neither redraw nor raise a sheet over it.
  return useIsFocused() ? <Status presentationId={presentationId} /> : null
}

function Status({ presentationId }: { presentationId: string }): ReactElement {
  return <Cards presentationId={presentationId} all={useImportPace(useImports())} />
}

const Cards = memo(function Cards(props: {
  presentationId: string
  all: Imports
}): ReactElement | null {
  const { presentationId, all } = props
  const jobs = all.jobs.filter((job) => job.presentationId === presentationId)
  const notices = all.notices.filter((notice) => notice.presentationId === presentationId)
  const asking = jobs.find((job) => job.question)
  if (jobs.length + notices.length === 0) return null
  return (
    <ScrollView style={styles.box} contentContainerStyle={styles.cards}>
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {jobs.slice(0, LISTED_JOBS).map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {jobs.length > LISTED_JOBS && (
        <QueueCard
          count={jobs.length - LISTED_JOBS}
          onCancel={() => cancelImports(presentationId)}
        />
      )}
      {asking && <QuestionSheet key={asking.id} job={asking} />}
    </ScrollView>
  )
})

function QuestionSheet({ job }: { job: ImportJob }): ReactElement | null {
  const { question } = job
  if (question?.kind === 'password') return <PasswordSheet job={job} question={question} />
  return question && <SplitSheet job={job} question={question} />
}

const styles = StyleSheet.create({
  box: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  cards: { gap: space.small, paddingHorizontal: space.gutter, paddingBottom: space.small },
})
