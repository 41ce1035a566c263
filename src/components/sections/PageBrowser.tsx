// The Browser's controls around its page. On a phone that is turned, they move to the side.
import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AddressBar } from '@/components/features/web/AddressBar'
import { BrowserPage } from '@/components/features/web/BrowserPage'
import { Action } from '@/components/primitives/Action'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import type { Browser } from '@/hooks/useBrowser'
import { size, space } from '@/tokens/theme'
import type { Size } from '@/types/geometry'

interface Props {
  browser: Browser
  viewport: Size
  saving: boolean
  onUse: () => void
}

export function PageBrowser({ browser, viewport, saving, onUse }: Props): ReactElement {
  const { width, height } = useWindowDimensions()
  const turned = width > height && height < size.sheet
  const [enlarged, setEnlarged] = useState(false)
  const use = (
    <View style={styles.use}>
      <Action
        tall
        kind="filled"
        icon="check"
        label="Use as slide"
        disabled={saving}
        onPress={onUse}
      />
    </View>
  )
  return (
    <View style={[styles.fill, turned && styles.turned]}>
      <View style={turned && styles.side}>
        <AddressBar browser={browser}>
          <GlyphAction
            label={enlarged ? 'Show the whole slide' : 'Enlarge the page'}
            icon={enlarged ? 'zoom-out' : 'zoom-in'}
            active={enlarged}
            disabled={!browser.firstUrl}
            onPress={() => setEnlarged(!enlarged)}
          />
        </AddressBar>
        {turned && use}
      </View>
      <BrowserPage browser={browser} viewport={viewport} enlarged={enlarged} />
      {!turned && use}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  turned: { flexDirection: 'row' },
  side: { width: size.measure - space.section, justifyContent: 'space-between' },
  use: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
  },
})
