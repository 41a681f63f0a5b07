-- The content is the file named `id` in BLOB_DIRECTORY. A row outlives its
-- owner, because the row is what tells the cleanup job to remove the file.
CREATE TABLE blobs (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES accounts ON DELETE SET NULL,
    access_key_hash bytea NOT NULL,
    size_bytes integer NOT NULL,
    uploaded_bytes integer NOT NULL DEFAULT 0 CHECK (uploaded_bytes <= size_bytes),
    expires_at timestamptz NOT NULL
);
CREATE INDEX blobs_owner ON blobs (owner_id);
CREATE INDEX blobs_expiry ON blobs (expires_at);
