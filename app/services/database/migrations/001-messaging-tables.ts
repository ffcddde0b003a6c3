export const MESSAGING_TABLES = `
-- One row for each ADM transaction of the account and each outbox entry.
-- "message_json" is the StoredMessage; the columns before it are derived from it for indexing.
CREATE TABLE messages (
	row_id INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	partner_address TEXT NOT NULL,
	status TEXT NOT NULL,
	sort_key TEXT NOT NULL,
	time_ms INTEGER NOT NULL,
	transaction_id TEXT,
	height INTEGER,
	timestamp INTEGER,
	target_id TEXT,
	claim_hash TEXT,
	replaces_hash TEXT,
	record_key TEXT,
	search_tokens TEXT,
	is_visible INTEGER NOT NULL,
	is_command INTEGER NOT NULL,
	is_encrypted INTEGER NOT NULL,
	is_unsent INTEGER NOT NULL,
	message_json TEXT NOT NULL,
	is_unread INTEGER NOT NULL
);
CREATE INDEX messages_by_chat ON messages (partner_address, sort_key) WHERE is_visible = 1;
CREATE INDEX messages_by_timestamp ON messages (partner_address, timestamp);
CREATE INDEX messages_by_transaction ON messages (transaction_id);
CREATE INDEX messages_by_height ON messages (height);
CREATE INDEX messages_by_target ON messages (target_id) WHERE target_id IS NOT NULL;
CREATE INDEX messages_by_claim ON messages (claim_hash) WHERE claim_hash IS NOT NULL;
CREATE INDEX messages_by_replaced_claim ON messages (replaces_hash) WHERE replaces_hash IS NOT NULL;
CREATE INDEX messages_by_record ON messages (record_key, sort_key) WHERE record_key IS NOT NULL;
CREATE INDEX pending_messages ON messages (sort_key) WHERE status = 'pending';
CREATE INDEX unread_messages ON messages (partner_address, sort_key) WHERE is_unread = 1;
CREATE INDEX command_messages ON messages (partner_address, sort_key) WHERE is_command = 1;
CREATE INDEX encrypted_messages ON messages (partner_address) WHERE is_encrypted = 1;
CREATE INDEX unsent_messages ON messages (id) WHERE is_unsent = 1;

CREATE VIRTUAL TABLE message_search USING fts4 (content="messages", search_tokens);
CREATE TRIGGER index_inserted_message AFTER INSERT ON messages
WHEN new.search_tokens IS NOT NULL BEGIN
	INSERT INTO message_search (docid, search_tokens) VALUES (new.row_id, new.search_tokens);
END;
-- Text changes only from absent to present, when a missing public key arrives.
CREATE TRIGGER index_decrypted_message AFTER UPDATE OF search_tokens ON messages
WHEN old.search_tokens IS NULL AND new.search_tokens IS NOT NULL BEGIN
	INSERT INTO message_search (docid, search_tokens) VALUES (new.row_id, new.search_tokens);
END;
CREATE TRIGGER unindex_deleted_message BEFORE DELETE ON messages
WHEN old.search_tokens IS NOT NULL BEGIN
	DELETE FROM message_search WHERE docid = old.row_id;
END;

-- Every transaction that this device signed. A row is committed before its broadcast.
CREATE TABLE attempts (
	transaction_id TEXT PRIMARY KEY,
	message_id TEXT NOT NULL,
	transaction_json TEXT NOT NULL
);
CREATE INDEX attempts_by_message ON attempts (message_id);

CREATE TABLE chats (
	partner_address TEXT PRIMARY KEY,
	created_at_ms INTEGER NOT NULL,
	last_message_id TEXT,
	unread_count INTEGER NOT NULL DEFAULT 0,
	is_pinned INTEGER NOT NULL DEFAULT 0,
	is_hidden INTEGER NOT NULL DEFAULT 0,
	draft_text TEXT NOT NULL DEFAULT '',
	draft_reply_to_id TEXT
) WITHOUT ROWID;

CREATE TABLE contacts (
	address TEXT PRIMARY KEY,
	public_key TEXT,
	nickname TEXT,
	backed_up_nickname TEXT,
	bot_kind TEXT,
	is_verified INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

-- A relay has served every block up to its cursor, except for its gaps.
CREATE TABLE sync_cursors (
	relay_url TEXT PRIMARY KEY,
	height INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TABLE sync_gaps (
	id INTEGER PRIMARY KEY,
	relay_url TEXT NOT NULL,
	from_height INTEGER NOT NULL,
	to_height INTEGER NOT NULL,
	mutable_from_height INTEGER NOT NULL,
	total_count INTEGER NOT NULL,
	remaining_count INTEGER NOT NULL
);

CREATE TABLE messaging_state (
	name TEXT PRIMARY KEY,
	value_json TEXT NOT NULL
) WITHOUT ROWID;
`
