use std::io::SeekFrom;

use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::StatusCode;
use tokio::fs::{self, File};
use tokio::io::{AsyncSeekExt, AsyncWriteExt};
use tokio::time::timeout;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{UploadStatus, compute_expiry, get_blob_path, map_open_error};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::limits::{BLOB_PART_BYTES, BLOB_PART_TIMEOUT};
use crate::state::AppState;

/// Allowance for the boundaries and field headers around a part.
const MULTIPART_OVERHEAD_BYTES: usize = 4096;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_blob_part))
        .layer(DefaultBodyLimit::max(
            BLOB_PART_BYTES as usize + MULTIPART_OVERHEAD_BYTES,
        ))
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes a form that the handler streams")]
struct BlobPartForm {
    #[schema(value_type = String, format = Binary)]
    part: Vec<u8>,
}

/// Stores the next part: 4 MiB, or the remainder of the blob. Repeating a stored part changes nothing.
#[utoipa::path(
    put,
    path = "/blobs/{id}/parts/{index}",
    params(("id" = Uuid, Path), ("index" = u8, Path)),
    request_body(content = BlobPartForm, content_type = "multipart/form-data"),
    responses((status = 200, body = UploadStatus))
)]
async fn upload_blob_part(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path((id, index)): Path<(Uuid, u8)>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<UploadStatus>> {
    let blob = sqlx::query!(
        "SELECT size_bytes, uploaded_bytes FROM blobs WHERE id = $1 AND owner_id = $2 AND expires_at > now()",
        id,
        device.account_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("blob"))?;
    let uploaded_bytes = blob.uploaded_bytes;
    let offset = BLOB_PART_BYTES.saturating_mul(index.into());
    if offset < uploaded_bytes {
        return Ok(Json(UploadStatus { uploaded_bytes }));
    }
    if offset > uploaded_bytes || offset == blob.size_bytes {
        return Err(ApiError::InvalidRequest(format!(
            "index {index} is not the next part; {uploaded_bytes} of {} bytes are stored",
            blob.size_bytes
        )));
    }

    let end = blob.size_bytes.min(offset + BLOB_PART_BYTES);
    let file = open_at_offset(&state, id, offset)
        .await
        .map_err(map_open_error)?;
    timeout(
        BLOB_PART_TIMEOUT,
        write_part(multipart?, file, (end - offset) as usize),
    )
    .await
    .map_err(|_| ApiError::Unavailable("request body"))??;

    let uploaded_bytes = sqlx::query_scalar!(
        "UPDATE blobs SET uploaded_bytes = greatest(uploaded_bytes, $4), expires_at = greatest(expires_at, $5)
         WHERE id = $1 AND owner_id = $2 AND uploaded_bytes >= $3 AND expires_at > now()
         RETURNING uploaded_bytes",
        id,
        device.account_id,
        offset,
        end,
        compute_expiry(end == blob.size_bytes),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("blob"))?;
    Ok(Json(UploadStatus { uploaded_bytes }))
}

async fn open_at_offset(state: &AppState, id: Uuid, offset: i32) -> std::io::Result<File> {
    fs::create_dir_all(&state.config.blob_directory).await?;
    let mut file = File::options()
        .write(true)
        .create(offset == 0)
        .truncate(false)
        .open(get_blob_path(state, id))
        .await?;
    file.seek(SeekFrom::Start(offset as u64)).await?;
    Ok(file)
}

/// Streams the form's first field to `file`, and returns once it is durable.
async fn write_part(
    mut multipart: Multipart,
    mut file: File,
    expected_bytes: usize,
) -> ApiResult<()> {
    let mut field = multipart
        .next_field()
        .await?
        .ok_or_else(|| ApiError::InvalidRequest("form has no field".into()))?;
    let mut received_bytes = 0;
    while let Some(bytes) = field.chunk().await? {
        received_bytes += bytes.len();
        if received_bytes > expected_bytes {
            return Err(ApiError::TooLarge(format!(
                "part exceeds its expected {expected_bytes} bytes"
            )));
        }
        file.write_all(&bytes).await?;
        // Without this, a write of a refused request could still be pending when its retry starts.
        file.flush().await?;
    }
    if received_bytes < expected_bytes {
        return Err(ApiError::InvalidRequest(format!(
            "part has {received_bytes} bytes; expected {expected_bytes}"
        )));
    }
    file.sync_data().await?;
    Ok(())
}

impl From<MultipartRejection> for ApiError {
    fn from(_: MultipartRejection) -> Self {
        Self::InvalidRequest("Content-Type must be multipart/form-data with a boundary".into())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => {
                Self::TooLarge("multipart body exceeds the size limit of this route".into())
            }
            _ => Self::InvalidRequest("multipart body is malformed or incomplete".into()),
        }
    }
}
