// The font files that ship with the app.
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium'
import { InterTight_400Regular } from '@expo-google-fonts/inter-tight/400Regular'
import { InterTight_500Medium } from '@expo-google-fonts/inter-tight/500Medium'
import { typefaces } from './theme'

export const fontFiles = {
  [typefaces.regular]: InterTight_400Regular,
  [typefaces.medium]: InterTight_500Medium,
  [typefaces.mono]: IBMPlexMono_500Medium,
}
