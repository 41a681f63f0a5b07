use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{UploadStatus, compute_expiry, hash_access_key};
use crate::auth::AuthenticatedDevice;
use crate::client_id::validate_client_id;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::limits::{MAX_BLOB_BYTES, MAX_BLOB_BYTES_PER_ACCOUNT, MIN_CHARGED_BLOB_BYTES};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_blob))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewBlob {
    size_bytes: i32,
    /// Secret that a download must present. Only its hash is stored.
    access_key: String,
}

/// Reserves quota for a blob. Repeating the request renews the blob's lifetime and tells where to resume.
#[utoipa::path(put, path = "/blobs/{id}", params(("id" = Uuid, Path)), request_body = NewBlob, responses((status = 200, body = UploadStatus)))]
async fn create_blob(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
    Json(blob): Json<NewBlob>,
) -> ApiResult<Json<UploadStatus>> {
    validate_client_id("id", id)?;
    validate_size(blob.size_bytes)?;
    // Without the account's lock, concurrent reservations could exceed the quota.
    let mut transaction = device.begin_transaction(&state.pool).await?;
    let uploaded_bytes = sqlx::query_scalar!(
        "INSERT INTO blobs (id, owner_id, access_key_hash, size_bytes, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE
         SET expires_at = greatest(blobs.expires_at, CASE WHEN blobs.uploaded_bytes = $4 THEN $6 ELSE $5 END)
         WHERE (blobs.owner_id, blobs.access_key_hash, blobs.size_bytes) = ($2, $3, $4)
         RETURNING uploaded_bytes",
        id,
        device.account_id,
        hash_access_key(blob.access_key.as_bytes()),
        blob.size_bytes,
        compute_expiry(false),
        compute_expiry(true),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::BlobConflict)?;
    check_quota(&mut transaction, device.account_id).await?;
    transaction.commit().await?;
    Ok(Json(UploadStatus { uploaded_bytes }))
}

fn validate_size(size_bytes: i32) -> ApiResult<()> {
    match size_bytes {
        ..=0 => Err(ApiError::InvalidRequest(
            "sizeBytes must be positive".into(),
        )),
        1..=MAX_BLOB_BYTES => Ok(()),
        _ => Err(ApiError::TooLarge(format!(
            "sizeBytes is {size_bytes}; the limit is {MAX_BLOB_BYTES}"
        ))),
    }
}

async fn check_quota(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    let charged_bytes = sqlx::query_scalar!(
        "SELECT sum(greatest(size_bytes, $2)) FROM blobs WHERE owner_id = $1 AND expires_at > now()",
        account_id,
        MIN_CHARGED_BLOB_BYTES,
    )
    .fetch_one(connection)
    .await?;
    if charged_bytes.unwrap_or(0) > MAX_BLOB_BYTES_PER_ACCOUNT {
        return Err(ApiError::QuotaExceeded(MAX_BLOB_BYTES_PER_ACCOUNT));
    }
    Ok(())
}
