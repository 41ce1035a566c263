// On Slide Detail, for a PDF page: the split of a double-wide page, and Replace PDF.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Group } from '@/components/primitives/Group'
import { GroupRow } from '@/components/primitives/GroupRow'
import { isDoubleWide } from '@/lib/pdf/split'
import { replacePdf } from '@/stores/import/add-files'
import { setNotesSide } from '@/stores/import/pdf-split'
import { useImports } from '@/stores/import/state'
import { reportFailure } from '@/stores/toasts'
import type { Slide } from '@/types/deck'
import { SplitChoice } from './SplitChoice'

export function DocumentSettings({ slide }: { slide: Slide }): ReactElement | null {
  const navigation = useNavigation()
  const busy = useImports(({ jobs }) =>
    jobs.some((job) => job.presentationId === slide.presentationId),
  )
  const { pdf, size, pageNumber, sourceRef: file } = slide
  if (!pdf || !size || !pageNumber) return null

  async function replace(): Promise<void> {
    // The Editor shows the progress, and this slide may be one that goes.
    if (await replacePdf(slide)) navigation.goBack()
  }

  return (
    <>
      {isDoubleWide(size) && (
        <SplitChoice
          page={{ file, pageNumber, size }}
          side={pdf.notesSide}
          onChange={(side) =>
            setNotesSide(slide, side).catch(reportFailure('The split was not saved'))
          }
        />
      )}
      <Group label={`PDF, page ${pageNumber}`}>
        <GroupRow
          label="Replace PDF"
          icon="refresh-cw"
          detail={
            busy
              ? 'Available when the running import ends.'
              : 'Pick the revised file. Your notes, presets and order stay.'
          }
          disabled={busy}
          onPress={() => replace().catch(reportFailure('The file could not be opened'))}
        />
      </Group>
    </>
  )
}
