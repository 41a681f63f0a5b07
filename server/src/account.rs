use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::relay::{CloseReason, close_mailboxes, purge_mailbox};
use crate::state::AppState;
use crate::text::validate_display_name;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(update_account, delete_account))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    display_name: String,
}

/// Changes the display name.
#[utoipa::path(patch, path = "/account", request_body = AccountUpdate, responses((status = 204, description = "Updated")))]
async fn update_account(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Json(update): Json<AccountUpdate>,
) -> ApiResult<StatusCode> {
    set_display_name(&state.pool, device.account_id, &update.display_name).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the account with everything that the server holds for it.
#[utoipa::path(delete, path = "/account", responses((status = 204, description = "Deleted")))]
async fn delete_account(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<StatusCode> {
    let device_ids = delete_account_rows(&state.pool, device.account_id).await?;
    for &device_id in &device_ids {
        state
            .relay
            .disconnect_device(device_id, CloseReason::AccountDeleted);
    }
    // If this is interrupted, the job `purge_closed_mailboxes` completes it.
    for device_id in device_ids {
        purge_mailbox(&state.pool, device_id).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the ids of the account's devices, whose mailboxes are closed and remain to be purged.
async fn delete_account_rows(pool: &PgPool, account_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let mut transaction = pool.begin().await?;
    // A sign-in locks its challenge before the account, so the challenges are deleted first.
    sqlx::query!(
        "DELETE FROM sign_in_challenges WHERE subject = (SELECT subject FROM accounts WHERE id = $1)",
        account_id
    )
    .execute(&mut *transaction)
    .await?;
    lock_account(&mut transaction, account_id).await?;
    // A reaction or report belongs to two accounts, whose deletions would lock such rows in opposite orders.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended('delete_account', 0))")
        .execute(&mut *transaction)
        .await?;
    let device_ids = sqlx::query_scalar!(
        "DELETE FROM devices WHERE account_id = $1 RETURNING id",
        account_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    close_mailboxes(&mut transaction, &device_ids).await?;
    transaction.commit().await?;
    Ok(device_ids)
}

/// An account's deletion takes this lock before its devices, tokens, prekeys, blobs and posts.
/// A transaction must do the same if it inserts a row that references the account, or it can violate
/// the foreign key, and if it locks those rows in another order than the deletion, or it can deadlock.
pub async fn lock_account(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_display_name(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    display_name: &str,
) -> ApiResult<()> {
    let display_name = validate_display_name(display_name)?;
    sqlx::query!(
        "UPDATE accounts SET display_name = $2 WHERE id = $1",
        account_id,
        display_name
    )
    .execute(executor)
    .await?;
    Ok(())
}
