//! Encrypted files, uploaded in resumable parts and downloaded with `Range`.

mod cleanup;
mod create;
mod download;
mod upload;

use std::io::ErrorKind;
use std::path::PathBuf;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

pub use self::cleanup::delete_expired_blobs;
use crate::error::ApiError;
use crate::limits;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(cleanup::router())
        .merge(create::router())
        .merge(download::router())
        .merge(upload::router())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadStatus {
    /// Offset of the next part. Equals the blob's size once the upload is complete.
    uploaded_bytes: i32,
}

pub fn get_blob_path(state: &AppState, id: Uuid) -> PathBuf {
    state.config.blob_directory.join(id.to_string())
}

/// A row can lack its file during a deletion, or after a restore from backups of different ages.
pub fn map_open_error(error: std::io::Error) -> ApiError {
    match error.kind() {
        ErrorKind::NotFound => ApiError::NotFound("blob"),
        _ => error.into(),
    }
}

fn hash_access_key(access_key: &[u8]) -> Vec<u8> {
    Sha256::digest(access_key).to_vec()
}

fn compute_expiry(is_complete: bool) -> DateTime<Utc> {
    if is_complete {
        Utc::now() + limits::BLOB_LIFETIME
    } else {
        Utc::now() + limits::ABANDONED_UPLOAD_LIFETIME
    }
}
