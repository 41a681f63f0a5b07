//! Opening, reading and closing a device's mailbox. `batch` changes its contents.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::events::IncomingEnvelope;
use crate::limits;

/// Returns false if the id has a mailbox, as that of a deleted device does until its purge.
pub async fn create_mailbox(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO mailboxes (device_id) VALUES ($1) ON CONFLICT DO NOTHING",
        device_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Refuses further envelopes for these devices, and schedules their purge even if one has run before.
pub async fn close_mailboxes(
    connection: &mut PgConnection,
    device_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mailboxes (device_id, is_closed) SELECT unnest($1::uuid[]), true ORDER BY 1
         ON CONFLICT (device_id) DO UPDATE SET is_closed = true",
        device_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns at most `max_count` envelopes and `CONNECTION_QUEUE_BYTES` of ciphertext.
pub async fn read_envelopes(
    pool: &PgPool,
    device_id: Uuid,
    after_sequence: i64,
    max_count: usize,
) -> sqlx::Result<Vec<IncomingEnvelope>> {
    const { assert!(limits::MAX_ENVELOPE_BYTES <= limits::CONNECTION_QUEUE_BYTES) };
    sqlx::query_as!(
        IncomingEnvelope,
        r#"SELECT id AS "id!", sender_id AS "from_device_id!", ciphertext AS "ciphertext!",
                  created_at AS "created_at!", sequence AS "sequence!"
           FROM read_mailbox($1, $2, $3, $4)"#,
        device_id,
        after_sequence,
        max_count as i64,
        limits::CONNECTION_QUEUE_BYTES as i64,
    )
    .fetch_all(pool)
    .await
}
