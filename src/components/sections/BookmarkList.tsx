// The stored bookmarks under a search field, or the way to import some.
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { BookmarkCard } from '@/components/features/bookmarks/BookmarkCard'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Field } from '@/components/primitives/Field'
import { ListHeading } from '@/components/primitives/ListHeading'
import { Loaded } from '@/components/primitives/Loaded'
import { useBookmarkCount, useBookmarks } from '@/hooks/useBookmarks'
import { countOf } from '@/lib/deck/words'
import { space } from '@/tokens/theme'
import type { Bookmark } from '@/types/deck'

interface Props {
  onOpen: (bookmark: Bookmark) => void
  onDelete?: (bookmark: Bookmark) => void
}

function Matches({ search, onOpen, onDelete }: Props & { search: string }): ReactElement {
  const { data, hasNextPage, isFetching, fetchNextPage } = useBookmarks(search)
  if (data?.length === 0) {
    return <EmptyState icon="search" title="No bookmark matches" message="Try fewer letters." />
  }
  return (
    <FlatList
      testID="bookmarks"
      data={data}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
      renderItem={({ item }) => (
        <BookmarkCard
          bookmark={item}
          onOpen={() => onOpen(item)}
          onDelete={onDelete && (() => onDelete(item))}
        />
      )}
    />
  )
}

export function BookmarkList(props: Props): ReactElement {
  const navigation = useNavigation()
  const [search, setSearch] = useState('')
  const importButton = (
    <Action
      kind="filled"
      label="Import"
      icon="download"
      onPress={() => navigation.navigate('ImportBookmarks')}
    />
  )
  return (
    <Loaded query={useBookmarkCount()} subject="The bookmark list">
      {({ count }) =>
        count === 0 ? (
          <EmptyState
            icon="bookmark"
            title="No bookmarks yet"
            message="Bring them from another browser, and use any as a slide."
          >
            {importButton}
          </EmptyState>
        ) : (
          <>
            <ListHeading title="Your bookmarks" detail={countOf(count, 'bookmark')}>
              {importButton}
            </ListHeading>
            <View style={styles.search}>
              <Field
                bare
                label="Search bookmarks"
                placeholder="Search"
                inputMode="search"
                autoCapitalize="none"
                autoCorrect={false}
                value={search}
                onChangeText={setSearch}
              />
            </View>
            <Matches {...props} search={search} />
          </>
        )
      }
    </Loaded>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginBottom: space.small },
})
