// What a browser's own buttons would do for the page on stage.
import type { ReactElement } from 'react'
import type { Show } from '@/lib/show/types'
import { togglePanel, useConsole } from '@/stores/console'
import { page, usePage } from '@/stores/pages'
import { dispatch } from '@/stores/show'
import { ToolButton } from './ToolButton'

function BackButton({ pageId, linked }: { pageId: string; linked: boolean }): ReactElement {
  const canGoBack = usePage(pageId, 'canGoBack')
  return (
    <ToolButton
      tile
      label="Back"
      icon="arrow-left"
      disabled={!canGoBack && !linked}
      onPress={() => dispatch({ action: 'back' })}
    />
  )
}

export function PageControls({ show, pageId }: { show: Show; pageId: string }): ReactElement {
  const panel = useConsole((state) => state.panel)
  const keysToPage = useConsole((state) => state.keysToPage)
  return (
    <>
      <BackButton pageId={pageId} linked={!!show.link} />
      <ToolButton tile label="Reload" icon="rotate-cw" onPress={() => page(pageId).reload()} />
      <ToolButton tile label="Reset" icon="home" onPress={() => dispatch({ action: 'reset' })} />
      <ToolButton
        tile
        label="Keys to page"
        icon="move"
        on={keysToPage}
        onPress={() => {
          useConsole.setState({ keysToPage: !keysToPage })
          if (!keysToPage) page(pageId).focus()
        }}
      />
      <ToolButton
        tile
        label="Type"
        icon="type"
        on={panel === 'keypad'}
        onPress={() => togglePanel('keypad')}
      />
    </>
  )
}
