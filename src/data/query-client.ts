// The cache of what screens have read. Every commit refreshes the queries that it outdates.
import { notifyManager, QueryClient } from '@tanstack/react-query'

// With a timer for each, the rows of a list that one query fills would be drawn one by one.
notifyManager.setScheduler(queueMicrotask)

export const queryClient = new QueryClient({
  defaultOptions: {
    // The data is local: being offline must not pause a read.
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
})
