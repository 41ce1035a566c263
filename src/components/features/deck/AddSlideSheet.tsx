// The add menu.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { addFiles } from '@/stores/import/add-files'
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
          label: 'Image',
          icon: 'image',
          detail: 'Photos and pictures',
          onPress: () => addFiles('image', placement),
        },
        {
          label: 'Video',
          icon: 'film',
          detail: 'A clip to play on the output',
          onPress: () => addFiles('video', placement),
        },
        {
          label: 'PDF',
          icon: 'file-text',
          detail: 'One slide for each page, with its notes',
          onPress: () => addFiles('pdf', placement),
        },
        {
          label: 'Presentation file',
          icon: 'layers',
          detail: 'PowerPoint or Keynote, without animations',
          onPress: () => addFiles('deck', placement),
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
