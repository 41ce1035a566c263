// Where the laser points. A shared value, so that a move redraws the dot with no React render.
import { makeMutable } from 'react-native-reanimated'
import type { Point } from '@/types/geometry'

/** In fractions of the frame. Null while the dot is out. */
export const laserPoint = makeMutable<Point | null>(null)
