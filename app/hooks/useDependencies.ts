import { useContext } from 'react'

import type { AppDependencies } from '@/types/dependencies.type'

import { DependenciesContext } from '@/providers/dependencies.context'

export const useDependencies = (): AppDependencies => {
	const dependencies = useContext(DependenciesContext)
	if (!dependencies) throw new Error('DependenciesContext has no provider')
	return dependencies
}
