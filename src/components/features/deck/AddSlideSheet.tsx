// The add menu.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import type { Placement } from '@/types/routes'

interface Props {
  title: string
  placement: Placement
  onClose: () => void
}

export function AddSlideSheet({ placement, ...sheet }: Props): ReactElement {
  const navigation = useNavigation()
  return (
    <MenuSheet
      {...sheet}
      items={[
        {
          label: 'Web page',
          icon: 'globe',
          detail: 'A live page that you can click and type in',
          onPress: () => navigation.navigate('Browser', { placement }),
        },
        {
          label: 'From bookmark',
          icon: 'bookmark',
          detail: 'A page from your imported bookmarks',
          onPress: () => navigation.navigate('PickBookmark', { placement }),
        },
      ]}
    />
  )
}
