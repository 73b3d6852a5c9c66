-- Up Migration

CREATE TABLE families (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The highest revision allocated to a record of this family.
  revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  time_zone text NOT NULL DEFAULT 'UTC',
  family_id uuid NOT NULL REFERENCES families,
  joined_at timestamptz NOT NULL DEFAULT now(),
  -- { previousFamilyId, childMerges } when the account entered family_id by invitation.
  family_transfer jsonb
);
CREATE INDEX ON accounts (family_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE invitations (
  code_hash bytea PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  inviter_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
