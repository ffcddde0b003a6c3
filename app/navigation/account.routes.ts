import type { ComponentType } from 'react'

import type { RouteTable } from './route.type'

export type OnboardingParamList = {
	Welcome: undefined
}

export type SettingsParamList = {
	Privacy: undefined
}

export const UnlockScreen: ComponentType = () => null

export const SettingsTab: ComponentType = () => null

/** The first entry is the initial route. */
export const ONBOARDING_ROUTES: RouteTable<OnboardingParamList> = {
	Welcome: () => null
}

export const SETTINGS_ROUTES: Partial<RouteTable<SettingsParamList>> = {}
