export const FORM_DRAFT_TABLES = `
CREATE TABLE form_drafts (
	form_name TEXT PRIMARY KEY,
	instance_key TEXT NOT NULL,
	values_json TEXT NOT NULL
) WITHOUT ROWID;
`
