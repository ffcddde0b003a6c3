import type { ComponentType } from 'react'

import ConfirmPassphrase from '@/components/screens/confirm-passphrase/ConfirmPassphrase'
import LogIn from '@/components/screens/log-in/LogIn'
import Passphrase from '@/components/screens/passphrase/Passphrase'
import SetPin from '@/components/screens/set-pin/SetPin'
import Unlock from '@/components/screens/unlock/Unlock'
import Welcome from '@/components/screens/welcome/Welcome'

import type { RouteTable } from './route.type'

export type OnboardingParamList = {
	Welcome: undefined
	Passphrase: undefined
	ConfirmPassphrase: undefined
	LogIn: undefined
	/** `step` is the header's progress; logging in shows none. */
	SetPin: { step: number } | undefined
}

export type SettingsParamList = {
	Privacy: undefined
}

export const UnlockScreen: ComponentType = Unlock

export const SettingsTab: ComponentType = () => null

/** The first entry is the initial route. */
export const ONBOARDING_ROUTES: RouteTable<OnboardingParamList> = {
	Welcome,
	Passphrase,
	ConfirmPassphrase,
	LogIn,
	SetPin
}

export const SETTINGS_ROUTES: Partial<RouteTable<SettingsParamList>> = {}
