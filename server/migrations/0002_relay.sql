-- Every write locks its mailboxes, so a recipient's sequence numbers commit in order.
CREATE TABLE mailboxes (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    is_revoked boolean NOT NULL DEFAULT false,
    last_sequence bigint NOT NULL DEFAULT 0,
    stored_bytes bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE envelopes (
    recipient_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    sequence bigint NOT NULL,
    sender_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    ciphertext bytea NOT NULL,
    PRIMARY KEY (recipient_id, sequence),
    UNIQUE (id, sender_id, recipient_id)
);

-- A row is deleted at zero; otherwise this table would record who talks to whom.
CREATE TABLE sender_quotas (
    recipient_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    sender_id uuid NOT NULL,
    envelope_count bigint NOT NULL,
    stored_bytes bigint NOT NULL,
    PRIMARY KEY (recipient_id, sender_id)
);
