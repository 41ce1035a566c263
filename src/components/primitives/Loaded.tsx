// Stands in for content whose read is under way, has failed, or found nothing.
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { describeError } from '@/lib/errors'
import { Action } from './Action'
import { EmptyState } from './EmptyState'

interface Props<Data> {
  query: UseQueryResult<Data | null>
  /** What is read, as in "This presentation". */
  subject: string
  children: (data: Data) => ReactNode
}

export function Loaded<Data>({ query, subject, children }: Props<Data>): ReactElement | null {
  if (query.data) return <>{children(query.data)}</>
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        title={`${subject} could not be read`}
        message={describeError(query.error)}
      >
        <Action label="Try again" icon="refresh-cw" onPress={() => void query.refetch()} />
      </EmptyState>
    )
  }
  // A local read takes a few milliseconds, so a spinner would only flicker.
  if (query.data === undefined) return null
  return (
    <EmptyState
      icon="slash"
      title={`${subject} no longer exists`}
      message="Go back and choose another."
    />
  )
}
