import type {
	FormInstance,
	FormValues
} from '@/services/form-drafts/form-draft.service'

import { createSessionThunk } from '@/store/thunk'

export const readFormDraft = createSessionThunk(
	({ session }, form: FormInstance) => session.formDrafts.readDraft(form)
)

export const saveFormDraft = createSessionThunk(
	({ session }, form: FormInstance, values: FormValues) =>
		session.formDrafts.saveDraft(form, values)
)

export const deleteFormDraft = createSessionThunk(
	({ session }, form: FormInstance) => session.formDrafts.deleteDraft(form)
)

export const deleteAllFormDrafts = createSessionThunk(({ session }) =>
	session.formDrafts.deleteAllDrafts()
)
