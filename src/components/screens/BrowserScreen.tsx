// Browses to a page and makes it a slide: a new one, or in place of a web slide's page.
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { ChooseDeckSheet } from '@/components/features/web/ChooseDeckSheet'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { PageBrowser } from '@/components/sections/PageBrowser'
import { useBrowser } from '@/hooks/useBrowser'
import { useLibrary, useSlide } from '@/hooks/useDeck'
import { useOutputAspect } from '@/hooks/useOutputAspect'
import { useSheet } from '@/hooks/useSheet'
import { UNTITLED_DECK } from '@/lib/deck/words'
import { webViewport } from '@/lib/geometry/frame'
import { reportFailure, showToast } from '@/stores/toasts'
import { saveWebSlide } from '@/stores/web-slides'
import type { Slide } from '@/types/deck'
import type { Placement, ScreenProps } from '@/types/routes'

export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactElement {
  const { url, placement, slideId } = route.params
  return (
    <Screen wide title="Browser">
      {slideId ? <SlideBrowser slideId={slideId} /> : <Browsing url={url} target={placement} />}
    </Screen>
  )
}

function SlideBrowser({ slideId }: { slideId: string }): ReactElement {
  return (
    <Loaded query={useSlide(slideId)} subject="This slide">
      {(slide) => <Browsing url={slide.sourceRef} target={slide} />}
    </Loaded>
  )
}

function Browsing({ url, target }: { url?: string; target?: Slide | Placement }): ReactElement {
  const navigation = useNavigation()
  const browser = useBrowser(url ?? null, target && 'scroll' in target ? target.scroll : null)
  const decks = useLibrary().data ?? []
  const [sheet, openSheet] = useSheet()
  const [saving, setSaving] = useState(false)
  const deck = decks.find(({ id }) => id === target?.presentationId)
  const viewport = webViewport(useOutputAspect(deck?.outputFormat ?? '16:9'))

  async function save(into: Slide | Placement | null, deckTitle?: string): Promise<void> {
    setSaving(true)
    try {
      const page = await browser.choose(viewport)
      if (!page) return
      await saveWebSlide(into, page)
      if (deckTitle) showToast(`Added to “${deckTitle}”`)
      if (navigation.isFocused()) navigation.goBack()
    } catch (error) {
      reportFailure('The slide was not saved')(error)
    } finally {
      setSaving(false)
    }
  }

  function use(): void {
    if (target) return void save(target)
    openSheet((close) => (
      <ChooseDeckSheet
        decks={decks}
        onClose={close}
        onChoose={(chosen) =>
          void save(chosen && { presentationId: chosen.id }, chosen?.title ?? UNTITLED_DECK)
        }
      />
    ))
  }

  return (
    <>
      <PageBrowser browser={browser} viewport={viewport} saving={saving} onUse={use} />
      {sheet}
    </>
  )
}
