import { createContext } from 'react'

import type { AppDependencies } from '@/types/dependencies.type'

export const DependenciesContext = createContext<AppDependencies | null>(null)
