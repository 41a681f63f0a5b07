//! Queries on one device's mailbox.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::events::IncomingEnvelope;

pub async fn create_mailbox(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("INSERT INTO mailboxes (device_id) VALUES ($1)", device_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn revoke_mailbox(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE mailboxes SET is_revoked = true WHERE device_id = $1",
        device_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn read_envelopes(
    pool: &PgPool,
    device_id: Uuid,
    after_sequence: i64,
    max_count: usize,
) -> sqlx::Result<Vec<IncomingEnvelope>> {
    sqlx::query_as!(
        IncomingEnvelope,
        "SELECT id, sender_id AS from_device_id, ciphertext, created_at, sequence FROM envelopes
         WHERE recipient_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3",
        device_id,
        after_sequence,
        max_count as i64,
    )
    .fetch_all(pool)
    .await
}

/// Deletes envelopes and releases their quota.
pub async fn delete_envelopes(
    pool: &PgPool,
    device_id: Uuid,
    sequences: &[i64],
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT FROM mailboxes WHERE device_id = $1 FOR NO KEY UPDATE",
        device_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM envelopes WHERE recipient_id = $1 AND sequence = ANY($2)
             RETURNING sender_id, octet_length(ciphertext) AS size
         ), released AS (
             UPDATE sender_quotas AS quota
             SET envelope_count = envelope_count - total.count, stored_bytes = stored_bytes - total.size
             FROM (SELECT sender_id, count(*), sum(size) AS size FROM deleted GROUP BY 1) AS total
             WHERE recipient_id = $1 AND quota.sender_id = total.sender_id
         )
         UPDATE mailboxes SET stored_bytes = stored_bytes - (SELECT coalesce(sum(size), 0) FROM deleted)
         WHERE device_id = $1",
        device_id,
        sequences,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM sender_quotas WHERE recipient_id = $1 AND envelope_count = 0",
        device_id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
