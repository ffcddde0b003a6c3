import { Mutex } from 'async-mutex'

import type { AppDependencies } from '@/types/dependencies.type'

import { AccountError } from '@/services/account/account.error'
import type { ServiceHost } from '@/services/service-host.type'
import type { Session } from '@/services/session/session-manager'
import {
	type SessionScope,
	createSessionScope
} from '@/services/session/session-scope'

import { createI18n } from '@/locales/create-i18n'
import { resolveLocale } from '@/locales/resolve-locale'

import { type CheckResult, checkTransactions } from './check-transactions'
import {
	type NotificationState,
	createNotificationStore
} from './notification-store'

// iOS can end a background task after 30 s.
const CHECK_TIMEOUT_MS = 25_000

export interface NotificationService {
	/** Emits whether notifications are on. */
	publishState(): Promise<void>
	/** Rejects with `notifications_denied` without the system's permission. */
	enableNotifications(session: Session): Promise<void>
	/** Removes the task and its stored state. */
	disableNotifications(): Promise<void>
	/** Saves the task's state whenever `session` leaves the foreground or closes. */
	followSession(session: Session): void
}

/** Defines the background task, so it must be called while the entry module is evaluated. */
export function createNotificationService(
	dependencies: AppDependencies,
	host: ServiceHost
): NotificationService {
	const { appState, backgroundTask, logger, notifications } = dependencies
	const store = createNotificationStore(dependencies)
	const mutex = new Mutex()
	let isEnabled = false
	let checkScope: SessionScope | undefined

	function setEnabled(nextIsEnabled: boolean): void {
		isEnabled = nextIsEnabled
		host.emitEvent({
			type: 'account/notificationsChanged',
			payload: { isEnabled }
		})
	}

	/** Ends a running check first: its result belongs to the state that `changeState` replaces. */
	function runStateChange(changeState: () => Promise<void>): Promise<void> {
		checkScope?.close()
		return mutex.runExclusive(changeState)
	}

	async function applyCheckResult(
		state: NotificationState,
		{ hasNewTransaction, cursorHeight }: CheckResult
	): Promise<void> {
		if (hasNewTransaction) {
			const i18n = createI18n(
				resolveLocale(state.language, dependencies.getDeviceLocale())
					.language
			)
			await notifications.showNotification({
				title: i18n.t('title', { ns: 'notifications' }),
				body: i18n.t('body', { ns: 'notifications' })
			})
		}
		await store.writeState({ ...state, cursorHeight })
	}

	async function runCheck(): Promise<void> {
		if (appState.getValue() === 'active') return
		const scope = createSessionScope(dependencies)
		checkScope = scope
		scope.scheduleTimeout(scope.close, CHECK_TIMEOUT_MS)
		try {
			const state = await store.readState()
			const hashAddress = await store.readAddressHasher()
			if (!state || !hashAddress) return
			await applyCheckResult(
				state,
				await checkTransactions({
					dependencies,
					scope,
					state,
					hashAddress
				})
			)
		} catch {
			// The cursor has not moved, so the next run reads the same blocks.
			logger.logWarning('notification_check_failed')
		} finally {
			scope.close()
		}
	}

	/** Reads the database before its first `await`, so a closing session still answers. */
	async function saveSessionState(session: Session): Promise<void> {
		const baseline = await session.messaging.readNotificationBaseline()
		await runStateChange(async () => {
			const hashAddress = isEnabled && (await store.readAddressHasher())
			if (!hashAddress) return
			await store.writeState({
				version: 1,
				address: session.context.keys.address,
				language: host.accountPreferences.getValue().language,
				nodePreferences: host.nodePreferences.getValue(),
				hiddenAddressHashes: baseline.hiddenAddresses.map(hashAddress),
				cursorHeight: baseline.lastReadHeight,
				shownTransactionIds: baseline.recentIncomingIds
			})
		})
	}

	async function disableNotifications(): Promise<void> {
		await runStateChange(async () => {
			await store.removeAll()
			setEnabled(false)
		})
		// Without its state the task does nothing, so these failures must not block an erasure.
		await Promise.all([
			backgroundTask.unregisterTask(),
			notifications.clearNotifications()
		]).catch(() => logger.logWarning('notification_cleanup_failed'))
	}

	backgroundTask.defineTask(() => mutex.runExclusive(runCheck))

	return {
		async publishState() {
			setEnabled(
				(await store.readState()) !== null &&
					(await store.readAddressHasher()) !== null
			)
		},
		async enableNotifications(session) {
			if (!(await notifications.requestPermission())) {
				throw new AccountError(
					'notifications_denied',
					'the notification permission is denied'
				)
			}
			try {
				await runStateChange(store.createHashKey)
				setEnabled(true)
				await saveSessionState(session)
				await backgroundTask.registerTask()
			} catch (error) {
				await disableNotifications()
				throw error
			}
		},
		disableNotifications,
		followSession(session) {
			const { scope } = session.context
			let isInForeground = appState.getValue() === 'active'

			function saveState(): void {
				if (isEnabled && isInForeground)
					scope.runInBackground('save_notification_state', () =>
						saveSessionState(session)
					)
			}

			function clearNotifications(): void {
				if (isEnabled && isInForeground)
					scope.runInBackground(
						'clear_notifications',
						notifications.clearNotifications
					)
			}

			scope.addCleanup(
				appState.subscribe(state => {
					// Messages that the session stores from now on stay unseen.
					if (state !== 'active') saveState()
					isInForeground = state === 'active'
					clearNotifications()
				})
			)
			// A crash in the foreground must not leave the task with a removed relay or a disabled node.
			scope.addCleanup(host.nodePreferences.subscribe(saveState))
			scope.addCleanup(saveState)
			clearNotifications()
		}
	}
}
