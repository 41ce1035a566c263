// The list of presentations.
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Type } from '@/components/primitives/Type'
import { repository } from '@/data/repository'
import { useLibrary } from '@/hooks/useDeck'

export function LibraryScreen(): ReactElement {
  const { data } = useLibrary()
  return (
    <View>
      {data?.length === 0 && <Type>No presentations yet</Type>}
      {data?.map((deck) => (
        <Type key={deck.id}>{deck.title}</Type>
      ))}
      <Action
        label="Create"
        icon="plus"
        onPress={() => void repository.presentations.create('Untitled')}
      />
    </View>
  )
}
