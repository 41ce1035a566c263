// The Bookmarks tab.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { Screen } from '@/components/primitives/Screen'
import { BookmarkList } from '@/components/sections/BookmarkList'
import { repository } from '@/data/repository'
import { useSheet } from '@/hooks/useSheet'
import { reportFailure } from '@/stores/toasts'
import type { Bookmark } from '@/types/deck'

export function BookmarksScreen(): ReactElement {
  const navigation = useNavigation()
  const [sheet, openSheet] = useSheet()

  function askToDelete({ id, title }: Bookmark): void {
    openSheet((close) => (
      <ConfirmSheet
        title="Delete this bookmark?"
        message={title}
        confirmLabel="Delete"
        onConfirm={() =>
          void repository.bookmarks.remove(id).catch(reportFailure('The bookmark was not deleted'))
        }
        onClose={close}
      />
    ))
  }

  return (
    <Screen title="Bookmarks">
      <BookmarkList
        onOpen={({ url }) => navigation.navigate('Browser', { url })}
        onDelete={askToDelete}
      />
      {sheet}
    </Screen>
  )
}
