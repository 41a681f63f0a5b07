//! Compares open connections with the database, so a lost notification only causes a delay.

use uuid::Uuid;

use super::inbox::CloseReason;
use crate::limits;
use crate::state::AppState;

/// Covers every connection of this node in one call. It changes no rows.
pub async fn reconcile_connections(state: &AppState) -> anyhow::Result<u64> {
    let device_ids = state.relay.dispatcher.registry.list_device_ids();
    for chunk in device_ids.chunks(limits::JOB_BATCH_LENGTH as usize) {
        reconcile_devices(state, chunk).await?;
    }
    Ok(0)
}

pub async fn reconcile_devices(state: &AppState, device_ids: &[Uuid]) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT connected.id AS "device_id!",
                  (SELECT revoked_at IS NOT NULL FROM devices WHERE id = connected.id) AS is_revoked,
                  (SELECT last_sequence FROM mailboxes WHERE device_id = connected.id) AS last_sequence
           FROM unnest($1::uuid[]) AS connected (id)"#,
        device_ids
    )
    .fetch_all(&state.pool)
    .await?;
    for row in rows {
        let Some(inbox) = state.relay.dispatcher.registry.find_inbox(row.device_id) else {
            continue;
        };
        match row.is_revoked {
            None => inbox.close(CloseReason::AccountDeleted),
            Some(true) => inbox.close(CloseReason::DeviceRevoked),
            Some(false) => inbox.advance_last_sequence(row.last_sequence.unwrap_or_default()),
        }
    }
    Ok(())
}
