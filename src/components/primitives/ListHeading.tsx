// The line above a list: its name, a count, and its actions.
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/tokens/theme'
import { BarText, Type } from './Type'

interface Props {
  title: string
  detail?: string
  children?: ReactNode
}

export function ListHeading({ title, detail, children }: Props): ReactElement {
  return (
    <BarText>
      <View style={styles.row}>
        <View style={styles.words}>
          <Type
            role="heading"
            aria-level={2}
            look="subtitle"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Type>
          {detail && (
            <Type look="label" tone="textSoft" numberOfLines={1}>
              {detail}
            </Type>
          )}
        </View>
        {children}
      </View>
    </BarText>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginHorizontal: space.gutter,
    marginVertical: space.small,
  },
  words: { flex: 1, gap: space.hair },
  title: { textAlign: 'left' },
})
