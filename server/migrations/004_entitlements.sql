-- Up Migration

-- The primary key binds a purchase to one account at a time.
CREATE TABLE entitlements (
  platform text NOT NULL,
  -- SHA-256 of Apple's originalTransactionId or of Google's purchase token, which is a credential.
  purchase_hash bytea NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- When the store issued the data that expires_at comes from.
  issued_at timestamptz NOT NULL,
  PRIMARY KEY (platform, purchase_hash)
);
CREATE INDEX ON entitlements (account_id);
