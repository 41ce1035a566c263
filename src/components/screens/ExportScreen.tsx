// Export to PDF.
import type { ReactElement } from 'react'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { ExportPanel } from '@/components/sections/ExportPanel'
import { usePresentation } from '@/hooks/useDeck'
import type { ScreenProps } from '@/types/routes'

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return (
    <Screen scroll title="Export">
      <Loaded query={usePresentation(route.params.presentationId)} subject="This presentation">
        {(deck) => <ExportPanel deck={deck} />}
      </Loaded>
    </Screen>
  )
}
