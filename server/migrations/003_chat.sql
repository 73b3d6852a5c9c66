-- Up Migration

-- One row for each message that counts toward the daily limit. It holds no text, and outlives the
-- turn, so deleting a child does not reset the limit.
CREATE TABLE chat_usage (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The date in the account's time zone.
  usage_date date NOT NULL,
  request_hash bytea NOT NULL,
  -- Null once the model has answered.
  reserved_until timestamptz
);
CREATE INDEX ON chat_usage (account_id, usage_date);

CREATE TABLE chat_turns (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  child_id uuid NOT NULL,
  request_hash bytea NOT NULL,
  question text NOT NULL,
  reply text NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (account_id, request_hash)
);
CREATE INDEX ON chat_turns (child_id);

CREATE TABLE chat_reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  reply text NOT NULL,
  reported_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON chat_reports (account_id);

CREATE FUNCTION delete_child_turns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM chat_turns USING accounts
  WHERE child_id = NEW.id AND accounts.id = account_id AND accounts.family_id = NEW.family_id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER delete_child_turns AFTER INSERT OR UPDATE ON records
FOR EACH ROW WHEN (NEW.is_deleted AND NEW.collection = 'children')
EXECUTE FUNCTION delete_child_turns();

-- A deletion in the previous family would no longer reach the turns of an account that has left it.
CREATE FUNCTION delete_account_turns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM chat_turns WHERE account_id = NEW.id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER delete_account_turns AFTER UPDATE OF family_id ON accounts
FOR EACH ROW WHEN (NEW.family_id <> OLD.family_id)
EXECUTE FUNCTION delete_account_turns();
