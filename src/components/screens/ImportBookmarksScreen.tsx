// Picks a browser's bookmarks file and adds the links that stay ticked.
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Screen } from '@/components/primitives/Screen'
import { BookmarkChoices } from '@/components/sections/BookmarkChoices'
import { pickBookmarks, storeBookmarks } from '@/stores/import/bookmarks'
import { describeError } from '@/lib/errors'
import { reportFailure } from '@/stores/toasts'
import type { ScreenProps } from '@/types/routes'

const HOW_TO = 'In the other browser, export your bookmarks as an HTML file. Then choose it here.'

export function ImportBookmarksScreen({
  navigation,
}: ScreenProps<'ImportBookmarks'>): ReactElement {
  const picking = useMutation({ mutationFn: pickBookmarks })
  const storing = useMutation({
    mutationFn: storeBookmarks,
    onError: reportFailure('The bookmarks were not imported'),
  })

  return (
    <Screen title="Import">
      {picking.data ? (
        <BookmarkChoices
          links={picking.data}
          busy={storing.isPending}
          onImport={(links) => storing.mutate(links, { onSuccess: () => navigation.goBack() })}
        />
      ) : (
        <EmptyState
          icon={picking.error ? 'alert-circle' : 'download'}
          title={picking.error ? describeError(picking.error) : 'Import bookmarks'}
          message={HOW_TO}
        >
          <Action kind="filled" label="Choose file" icon="file" onPress={() => picking.mutate()} />
        </EmptyState>
      )}
    </Screen>
  )
}
