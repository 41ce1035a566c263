// The list of presentations.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { useCardList } from '@/components/features/deck/PictureCard'
import { DeckCard } from '@/components/features/deck/DeckCard'
import {
  CreateDeckSheet,
  DeleteDeckSheet,
  RenameDeckSheet,
} from '@/components/features/deck/DeckSheets'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ListHeading } from '@/components/primitives/ListHeading'
import { Loaded } from '@/components/primitives/Loaded'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { Screen } from '@/components/primitives/Screen'
import { repository } from '@/data/repository'
import { useLibrary } from '@/hooks/useDeck'
import { useSheet } from '@/hooks/useSheet'
import { copyTitle, countOf } from '@/lib/deck/words'
import { reportFailure } from '@/stores/toasts'
import type { PresentationSummary } from '@/types/deck'

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation()
  const library = useLibrary()
  const list = useCardList()
  const [sheet, openSheet] = useSheet()

  const open = (presentationId: string): void => navigation.navigate('Editor', { presentationId })

  function duplicate(deck: PresentationSummary): void {
    const title = copyTitle(deck.title, library.data?.map((other) => other.title) ?? [])
    repository.presentations
      .duplicate(deck.id, title)
      .catch(reportFailure('The presentation was not duplicated'))
  }

  function openMenu(deck: PresentationSummary): void {
    const rename = (): void => openSheet((close) => <RenameDeckSheet deck={deck} onClose={close} />)
    const remove = (): void => openSheet((close) => <DeleteDeckSheet deck={deck} onClose={close} />)
    openSheet((close) => (
      <MenuSheet
        title={deck.title}
        items={[
          { label: 'Rename', icon: 'edit-2', onPress: rename },
          { label: 'Duplicate', icon: 'copy', onPress: () => duplicate(deck) },
          { label: 'Delete', icon: 'trash-2', danger: true, onPress: remove },
        ]}
        onClose={close}
      />
    ))
  }

  const create = (
    <Action
      kind="filled"
      label="Create"
      icon="plus"
      onPress={() => openSheet((close) => <CreateDeckSheet onCreated={open} onClose={close} />)}
    />
  )
  return (
    <Screen title="Library">
      <Loaded query={library} subject="The library">
        {(decks) =>
          decks.length === 0 ? (
            <EmptyState
              icon="layers"
              title="No presentations yet"
              message="Put live web pages, PDFs, images and videos in one deck."
            >
              {create}
            </EmptyState>
          ) : (
            <>
              <ListHeading
                title="Your presentations"
                detail={countOf(decks.length, 'presentation')}
              >
                {create}
              </ListHeading>
              <FlatList
                {...list}
                data={decks}
                renderItem={({ item }) => (
                  <DeckCard
                    deck={item}
                    onOpen={() => open(item.id)}
                    onMenu={() => openMenu(item)}
                  />
                )}
              />
            </>
          )
        }
      </Loaded>
      {sheet}
    </Screen>
  )
}
