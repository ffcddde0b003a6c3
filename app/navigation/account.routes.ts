import type { ComponentType } from 'react'

import ChangePin from '@/components/screens/change-pin/ChangePin'
import ConfirmPassphrase from '@/components/screens/confirm-passphrase/ConfirmPassphrase'
import ExportKeys from '@/components/screens/export-keys/ExportKeys'
import HiddenChats from '@/components/screens/hidden-chats/HiddenChats'
import LogIn from '@/components/screens/log-in/LogIn'
import Passphrase from '@/components/screens/passphrase/Passphrase'
import Privacy from '@/components/screens/privacy/Privacy'
import SetPin from '@/components/screens/set-pin/SetPin'
import Settings from '@/components/screens/settings/Settings'
import ShowPassphrase from '@/components/screens/show-passphrase/ShowPassphrase'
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
	ChangePin: undefined
	ShowPassphrase: undefined
	ExportKeys: undefined
	HiddenChats: undefined
	Privacy: undefined
}

export const UnlockScreen: ComponentType = Unlock

export const SettingsTab: ComponentType = Settings

/** The first entry is the initial route. */
export const ONBOARDING_ROUTES: RouteTable<OnboardingParamList> = {
	Welcome,
	Passphrase,
	ConfirmPassphrase,
	LogIn,
	SetPin
}

export const SETTINGS_ROUTES: RouteTable<SettingsParamList> = {
	ChangePin,
	ShowPassphrase,
	ExportKeys,
	HiddenChats,
	Privacy
}
