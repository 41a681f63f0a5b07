//! Deletes the envelopes that no recipient will acknowledge.

use chrono::Utc;
use sqlx::PgPool;
use uuid::Uuid;

use super::batch::{Batch, Pair};
use crate::limits;
use crate::state::AppState;

struct EnvelopeKey {
    recipient_id: Uuid,
    sender_id: Uuid,
    sequence: i64,
}

pub async fn delete_expired_envelopes(state: &AppState) -> anyhow::Result<u64> {
    let keys = sqlx::query_as!(
        EnvelopeKey,
        "SELECT recipient_id, sender_id, sequence FROM envelopes
         WHERE created_at <= $1 ORDER BY created_at LIMIT $2",
        Utc::now() - limits::ENVELOPE_LIFETIME,
        limits::JOB_BATCH_LENGTH,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(delete_envelopes(&state.pool, &keys).await?)
}

pub async fn purge_closed_mailboxes(state: &AppState) -> anyhow::Result<u64> {
    let device_id = sqlx::query_scalar!("SELECT device_id FROM mailboxes WHERE is_closed LIMIT 1")
        .fetch_optional(&state.pool)
        .await?;
    let Some(device_id) = device_id else {
        return Ok(0);
    };
    purge_mailbox(&state.pool, device_id).await?;
    Ok(1)
}

/// Empties a closed mailbox in batches and removes it. What the device sent is deleted too if its
/// account is deleted, and stays deliverable if it is only revoked.
pub async fn purge_mailbox(pool: &PgPool, device_id: Uuid) -> sqlx::Result<()> {
    loop {
        let keys = sqlx::query_as!(
            EnvelopeKey,
            r#"SELECT recipient_id AS "recipient_id!", sender_id AS "sender_id!", sequence AS "sequence!"
               FROM envelopes WHERE recipient_id = $1
               UNION ALL
               SELECT recipient_id, sender_id, sequence
               FROM sender_quotas JOIN envelopes USING (recipient_id, sender_id)
               WHERE sender_id = $1 AND NOT EXISTS (SELECT FROM devices WHERE id = $1)
               LIMIT $2"#,
            device_id,
            limits::JOB_BATCH_LENGTH,
        )
        .fetch_all(pool)
        .await?;
        if delete_envelopes(pool, &keys).await? == 0 {
            break;
        }
    }
    sqlx::query!(
        "DELETE FROM mailboxes WHERE device_id = $1 AND is_closed",
        device_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn delete_envelopes(pool: &PgPool, keys: &[EnvelopeKey]) -> sqlx::Result<u64> {
    let mut batch = Batch::default();
    for key in keys {
        let pair = Pair {
            recipient_id: key.recipient_id,
            sender_id: key.sender_id,
        };
        batch.add_deletion(pair, key.sequence);
    }
    batch.commit(pool).await?;
    Ok(keys.len() as u64)
}
