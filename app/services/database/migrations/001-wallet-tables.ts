export const WALLET_TABLES = `
CREATE TABLE own_addresses (
	scheme TEXT NOT NULL,
	network TEXT NOT NULL,
	address TEXT NOT NULL,
	PRIMARY KEY (scheme, network)
) WITHOUT ROWID;

-- The account's address records as the ADM ledger reports them; height is NULL while pending.
CREATE TABLE own_address_records (
	message_id TEXT PRIMARY KEY,
	record_key TEXT NOT NULL,
	address TEXT NOT NULL,
	height INTEGER,
	time_ms INTEGER NOT NULL
) WITHOUT ROWID;

-- record_json is the row's content; the other columns repeat what queries filter by.
CREATE TABLE transfers (
	id TEXT PRIMARY KEY,
	coin TEXT NOT NULL,
	network TEXT NOT NULL,
	wallet_address TEXT,
	time_ms INTEGER NOT NULL,
	hash TEXT NOT NULL,
	tracking TEXT,
	-- Set for an outgoing payment only.
	recipient_address TEXT,
	partner_address TEXT,
	record_json TEXT NOT NULL
);
CREATE INDEX transfers_by_wallet ON transfers (coin, wallet_address, time_ms, hash, id);
CREATE INDEX transfers_by_tracking ON transfers (network, tracking, time_ms) WHERE tracking IS NOT NULL;
CREATE INDEX transfers_by_recipient ON transfers (network, recipient_address, time_ms) WHERE recipient_address IS NOT NULL;
CREATE INDEX transfers_by_recipient_suffix ON transfers (network, lower(substr(recipient_address, -4)), recipient_address) WHERE recipient_address IS NOT NULL;
CREATE INDEX transfers_by_partner ON transfers (network, partner_address, time_ms) WHERE recipient_address IS NOT NULL;

-- Finds a transfer by one of its messages, transaction hashes or spend keys.
CREATE TABLE transfer_references (
	kind TEXT NOT NULL,
	value TEXT NOT NULL,
	transfer_id TEXT NOT NULL,
	PRIMARY KEY (kind, value, transfer_id)
) WITHOUT ROWID;
CREATE INDEX transfer_references_by_transfer ON transfer_references (transfer_id);

CREATE TABLE history_ranges (
	coin TEXT NOT NULL,
	address TEXT NOT NULL,
	newest_height INTEGER NOT NULL,
	oldest_time_ms INTEGER,
	older_cursor TEXT,
	balance_key TEXT,
	PRIMARY KEY (coin, address)
) WITHOUT ROWID;
`
