// The stored bookmarks, read a page at a time so that a long list opens as fast as a short one.
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { repository } from '@/data/repository'
import type { Bookmark } from '@/types/deck'

const PAGE = 100

export function useBookmarkCount(): UseQueryResult<{ count: number }> {
  return useQuery({
    queryKey: ['bookmarks', 'count'],
    queryFn: async () => ({ count: await repository.bookmarks.count() }),
  })
}

export function useBookmarks(search: string): UseInfiniteQueryResult<Bookmark[]> {
  return useInfiniteQuery({
    queryKey: ['bookmarks', { search }],
    queryFn: ({ pageParam }) =>
      repository.bookmarks.list({ search, offset: pageParam, limit: PAGE }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE ? null : offset + PAGE),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  })
}
