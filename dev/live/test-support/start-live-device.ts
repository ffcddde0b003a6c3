import WebSocket from 'ws'

import { createRuntime } from '@/store/create-runtime'
import { selectOpenChat } from '@/store/messages/messages.selector'
import {
	closeChat,
	loadMoreMessages,
	openChat
} from '@/store/messages/messages.thunk'
import { addCustomNode } from '@/store/nodes/nodes.slice'
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import { createSocketFactory } from '@/libs/device/socket.adapter'

import {
	TEST_PIN,
	createDevelopmentConfiguration
} from '../../development.config'
import { createDeviceStandIns } from '../../testing/create-device-stand-ins'

import { waitUntil } from './create-live-network'

/** The app's runtime on empty storage, with real timers and sockets, logged in as `account`. */
export async function startLiveDevice({ relayUrls, account, customNode }) {
	const createSocket = createSocketFactory(WebSocket)
	const socketUrls = []
	let droppedFrameTypes = []
	const standIns = await createDeviceStandIns({
		configuration: createDevelopmentConfiguration(relayUrls),
		createSocket(url, handlers) {
			socketUrls.push(url)
			return createSocket(url, {
				...handlers,
				onMessage(text) {
					if (!droppedFrameTypes.includes(JSON.parse(text).type))
						handlers.onMessage(text)
				}
			})
		},
		fetch
	})
	const { services, start, store } = createRuntime(standIns)
	const { dispatch, getState } = store
	await start()
	dispatch(setAutoLockMinutes(60))
	if (customNode) dispatch(addCustomNode(customNode))
	services.account.beginLogIn(account.passphrase)
	await services.account.completeOnboarding(TEST_PIN)
	await waitUntil(() => getState().connection.activeNodeUrls.ADM)

	/** The loaded messages of an open chat, oldest first. */
	const listMessages = address =>
		[...(selectOpenChat(getState(), address)?.messages ?? [])].reverse()

	return {
		account,
		address: account.address,
		logger: standIns.logger,
		/** The relay URL of each connection attempt. */
		socketUrls,
		dispatch,
		getState,
		listMessages,
		/** Discards the relay's frames of `frameTypes` from now on. */
		dropFrames(frameTypes) {
			droppedFrameTypes = frameTypes
		},
		async loadAllMessages(address) {
			await dispatch(closeChat(address))
			await dispatch(openChat(address))
			while (selectOpenChat(getState(), address).olderCursor)
				await dispatch(loadMoreMessages(address, 'older'))
			while (selectOpenChat(getState(), address).newerCursor)
				await dispatch(loadMoreMessages(address, 'newer'))
			return listMessages(address)
		},
		stop: () => services.account.lockAccount()
	}
}
