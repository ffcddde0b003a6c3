import '../../app/polyfills'
import '../../app/libs/device/install-random-source'

import { registerRootComponent } from 'expo'

import { createApp } from '@/create-app'
import { createDeviceDependencies } from '@/libs/device/create-device-dependencies'

import { createDevelopmentConfiguration } from '../development.config'

const relayUrl = process.env.EXPO_PUBLIC_STAND_IN_URL
if (!relayUrl)
	throw new Error(
		'EXPO_PUBLIC_STAND_IN_URL is unset; start this project with `npm run dev:phone`'
	)

registerRootComponent(
	createApp(
		createDeviceDependencies(createDevelopmentConfiguration([relayUrl]))
	)
)
