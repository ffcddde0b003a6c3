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
}

export function createFormDraftService(database: Database): FormDraftService {
	return {
		async readDraft({ name, key }) {
			const [row] = await database.runRead(sql =>
				sql.selectRows<{ values_json: string }>(
					'SELECT values_json FROM form_drafts WHERE form_name = ? AND instance_key = ?',
					[name, key]
				)
			)
			return row
				? formValuesSchema.parse(JSON.parse(row.values_json))
				: null
		},
		async saveDraft({ name, key }, values) {
			await database.runTransaction(transaction =>
				transaction.runStatement(
					'INSERT OR REPLACE INTO form_drafts (form_name, instance_key, values_json) VALUES (?, ?, ?)',
					[name, key, JSON.stringify(values)]
				)
			)
		},
		async deleteDraft({ name, key }) {
			await database.runTransaction(transaction =>
				transaction.runStatement(
					'DELETE FROM form_drafts WHERE form_name = ? AND instance_key = ?',
					[name, key]
				)
			)
		}
	}
}
