// The read that both start-up and the Library make.
import { queryOptions } from '@tanstack/react-query'
import { repository } from './repository'

export const libraryQuery = queryOptions({
  queryKey: ['library'],
  queryFn: () => repository.presentations.list(),
})
