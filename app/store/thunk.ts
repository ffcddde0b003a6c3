import type {
	ThunkAction,
	ThunkDispatch,
	UnknownAction
} from '@reduxjs/toolkit'

import type { AppServices } from '@/services/create-services'
import type { Session } from '@/services/session/session-manager'

import type { RootState } from './root.reducer'

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>

/** A plain thunk. `createAsyncThunk` is not used: it copies arguments, such as a PIN, into actions. */
export type AppThunk<Result> = ThunkAction<
	Result,
	RootState,
	AppServices,
	UnknownAction
>

export interface SessionThunkApi {
	session: Session
	services: AppServices
	/** Discards the action once `session` has closed, so a late result never enters the store. */
	dispatch(action: UnknownAction): void
	getState(): RootState
}

/** A thunk that needs an unlocked account. It rejects with `SessionClosedError` without one. */
export function createSessionThunk<Parameters extends unknown[], Result>(
	runThunk: (
		api: SessionThunkApi,
		...parameters: Parameters
	) => Promise<Result> | Result
): (...parameters: Parameters) => AppThunk<Promise<Result>> {
	return (...parameters) =>
		async (dispatch, getState, services) => {
			const session = services.sessions.getSession()
			const dispatchWhileOpen = (action: UnknownAction): void => {
				if (!session.context.scope.isClosed()) dispatch(action)
			}
			return runThunk(
				{ session, services, dispatch: dispatchWhileOpen, getState },
				...parameters
			)
		}
}
