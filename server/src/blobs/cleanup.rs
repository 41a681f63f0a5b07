//! A row's deletion commits only after its file is gone, so a crash leaves no untracked file.

use std::io::ErrorKind;

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::get_blob_path;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::limits;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_blob))
}

/// Deletes one of the account's own blobs, which frees its quota.
#[utoipa::path(delete, path = "/blobs/{id}", params(("id" = Uuid, Path)), responses((status = 204, description = "Deleted")))]
async fn delete_blob(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "DELETE FROM blobs WHERE id = $1 AND owner_id = $2 RETURNING id",
        id,
        device.account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("blob"))?;
    remove_blob_file(&state, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes one batch of expired blobs, abandoned uploads and blobs of deleted accounts.
pub async fn delete_expired_blobs(state: &AppState) -> anyhow::Result<u64> {
    let mut transaction = state.pool.begin().await?;
    let ids = sqlx::query_scalar!(
        "DELETE FROM blobs WHERE id IN (
             SELECT id FROM blobs WHERE expires_at <= now() OR owner_id IS NULL
             LIMIT $1 FOR UPDATE SKIP LOCKED
         ) RETURNING id",
        limits::JOB_BATCH_LENGTH
    )
    .fetch_all(&mut *transaction)
    .await?;
    for &id in &ids {
        remove_blob_file(state, id).await?;
    }
    transaction.commit().await?;
    Ok(ids.len() as u64)
}

async fn remove_blob_file(state: &AppState, id: Uuid) -> std::io::Result<()> {
    match tokio::fs::remove_file(get_blob_path(state, id)).await {
        // A blob has no file before its first part.
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
