import './app/polyfills'
import './app/libs/device/install-random-source'

import { registerRootComponent } from 'expo'

import { createApp } from './app/create-app'
import { readBuildConfiguration } from './app/libs/build-configuration/read-build-configuration'
import { createDeviceDependencies } from './app/libs/device/create-device-dependencies'

registerRootComponent(
	createApp(createDeviceDependencies(readBuildConfiguration()))
)
