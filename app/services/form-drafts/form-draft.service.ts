import { z } from 'zod'

import type { Database } from '@/services/database/database.service'

const formValuesSchema = z.record(z.string(), z.string())
export type FormValues = z.infer<typeof formValuesSchema>

export interface FormInstance {
	name: string
	/** Identifies one opening of the form; a later opening starts without a draft. */
	key: string
}

/** Keeps a form's typed text in the encrypted database, so that it survives a lock. */
export interface FormDraftService {
	readDraft(form: FormInstance): Promise<FormValues | null>
	saveDraft(form: FormInstance, values: FormValues): Promise<void>
	deleteDraft(form: FormInstance): Promise<void>
	deleteAllDrafts(): Promise<void>
}

/** The value of the primary key `form_name`. It includes `key`, since a link can open a form twice. */
const formatDraftId = ({ name, key }: FormInstance): string => `${name}:${key}`

export function createFormDraftService(database: Database): FormDraftService {
	return {
		async readDraft(form) {
			const [row] = await database.runRead(sql =>
				sql.selectRows<{ values_json: string }>(
					'SELECT values_json FROM form_drafts WHERE form_name = ?',
					[formatDraftId(form)]
				)
			)
			return row
				? formValuesSchema.parse(JSON.parse(row.values_json))
				: null
		},
		async saveDraft(form, values) {
			await database.runTransaction(transaction =>
				transaction.runStatement(
					'INSERT OR REPLACE INTO form_drafts (form_name, instance_key, values_json) VALUES (?, ?, ?)',
					[formatDraftId(form), form.key, JSON.stringify(values)]
				)
			)
		},
		async deleteDraft(form) {
			await database.runTransaction(transaction =>
				transaction.runStatement(
					'DELETE FROM form_drafts WHERE form_name = ?',
					[formatDraftId(form)]
				)
			)
		},
		async deleteAllDrafts() {
			await database.runTransaction(transaction =>
				transaction.runStatement('DELETE FROM form_drafts')
			)
		}
	}
}
