-- `subject` is the HMAC of the email address, which itself is never stored.
CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subject bytea NOT NULL UNIQUE,
    display_name text NOT NULL DEFAULT ''
);

-- Rows outlive their code by a day, because the sign-in limits count them.
CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    subject bytea NOT NULL,
    code_hash bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_in_challenges_subject ON sign_in_challenges (subject, created_at);

CREATE TABLE registration_tokens (
    token_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX registration_tokens_account ON registration_tokens (account_id);

-- A revoked device keeps its row, so it can learn of the revocation at any later time.
CREATE TABLE devices (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    identity_public_key bytea NOT NULL,
    device_public_key bytea NOT NULL,
    signature bytea NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX devices_account ON devices (account_id);
CREATE UNIQUE INDEX devices_one_active ON devices (account_id) WHERE revoked_at IS NULL;

CREATE TABLE signed_prekeys (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    prekey_id integer NOT NULL,
    public_key bytea NOT NULL,
    signature bytea NOT NULL,
    kem_prekey_id integer NOT NULL,
    kem_public_key bytea NOT NULL,
    kem_signature bytea NOT NULL
);

CREATE TABLE one_time_prekeys (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    prekey_id integer NOT NULL,
    public_key bytea NOT NULL,
    PRIMARY KEY (device_id, prekey_id)
);
