// "From bookmark": the chosen page opens in the Browser, ready to be used as a slide.
import type { ReactElement } from 'react'
import { Screen } from '@/components/primitives/Screen'
import { BookmarkList } from '@/components/sections/BookmarkList'
import type { ScreenProps } from '@/types/routes'

export function PickBookmarkScreen({
  navigation,
  route,
}: ScreenProps<'PickBookmark'>): ReactElement {
  return (
    <Screen title="Bookmarks">
      <BookmarkList onOpen={({ url }) => navigation.replace('Browser', { url, ...route.params })} />
    </Screen>
  )
}
