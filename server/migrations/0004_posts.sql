-- A public post has `text` and a private one has `ciphertext`. No table records an audience.
CREATE TABLE posts (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    author_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    text text,
    ciphertext bytea,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(text, ciphertext) = 1)
);
CREATE INDEX posts_public ON posts (sequence) WHERE text IS NOT NULL;
CREATE INDEX posts_author ON posts (author_id, sequence);

-- `content_type` is null for the encrypted image of a private post.
CREATE TABLE post_images (
    blob_id uuid PRIMARY KEY REFERENCES blobs ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    index smallint NOT NULL,
    content_type text
);
CREATE INDEX post_images_post ON post_images (post_id, index);

-- `content` is an emoji on a public post, and base64 ciphertext on a private one.
CREATE TABLE post_reactions (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    content text NOT NULL,
    PRIMARY KEY (post_id, account_id) INCLUDE (content)
);
CREATE INDEX post_reactions_account ON post_reactions (account_id);

CREATE TABLE post_reports (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reason text NOT NULL,
    PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX post_reports_reporter ON post_reports (reporter_id);
