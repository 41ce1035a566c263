// The folders and links of a bookmarks file, all ticked at first, and the button that imports them.
import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { ChoiceLine } from '@/components/features/bookmarks/ChoiceLine'
import { Action } from '@/components/primitives/Action'
import { ListHeading } from '@/components/primitives/ListHeading'
import { Type } from '@/components/primitives/Type'
import { folderRows } from '@/lib/bookmarks/folder-rows'
import { hasLostLetters, type BookmarkLink } from '@/lib/bookmarks/read-bookmarks'
import { countOf } from '@/lib/deck/words'
import { space } from '@/tokens/theme'

interface Props {
  links: BookmarkLink[]
  busy: boolean
  onImport: (links: BookmarkLink[]) => void
}

export function BookmarkChoices({ links, busy, onImport }: Props): ReactElement {
  const rows = useMemo(() => folderRows(links), [links])
  const [unticked, setUnticked] = useState<ReadonlySet<BookmarkLink>>(new Set())
  const ticked = links.filter((link) => !unticked.has(link))

  function stateOf(group: BookmarkLink[]): boolean | 'mixed' {
    const count = group.filter((link) => !unticked.has(link)).length
    return count === group.length || (count > 0 && 'mixed')
  }

  function toggle(group: BookmarkLink[]): void {
    const next = new Set(unticked)
    const change = stateOf(group) === true ? 'add' : 'delete'
    for (const link of group) next[change](link)
    setUnticked(next)
  }

  return (
    <>
      <ListHeading title="Choose links" detail={`${countOf(links.length, 'link')} found`}>
        <Action
          label={unticked.size > 0 ? 'Tick all' : 'Untick all'}
          onPress={() => toggle(links)}
        />
      </ListHeading>
      {hasLostLetters(links) && (
        <Type role="alert" tone="accentStrong" style={styles.inset}>
          Some letters could not be read, because this file is not saved as UTF-8. Export it again
          to get them.
        </Type>
      )}
      <FlatList
        data={rows}
        extraData={unticked}
        windowSize={5}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <ChoiceLine row={item} checked={stateOf(item.links)} onPress={() => toggle(item.links)} />
        )}
      />
      <Action
        tall
        kind="filled"
        label={`Import ${countOf(ticked.length, 'bookmark')}`}
        disabled={busy || ticked.length === 0}
        onPress={() => onImport(ticked)}
        style={styles.inset}
      />
    </>
  )
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.gutter, marginVertical: space.small },
})
