import type { Haptics } from '@/types/device.type'

import { useDependencies } from './useDependencies'

export const useHaptics = (): Haptics => useDependencies().haptics
