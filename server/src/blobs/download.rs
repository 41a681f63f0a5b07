use axum::body::Body;
use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use tower_http::services::ServeFile;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{get_blob_path, hash_access_key};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(download_blob))
}

/// Streams a complete blob, or a `Range` of it. The access key stands in for a list of recipients, which would reveal groups.
#[utoipa::path(
    get,
    path = "/blobs/{id}",
    params(
        ("id" = Uuid, Path),
        ("Blob-Access-Key" = String, Header),
        ("Range" = Option<String>, Header),
    ),
    responses(
        (status = 200, description = "The blob", content_type = "application/octet-stream"),
        (status = 206, description = "The requested range", content_type = "application/octet-stream"),
    )
)]
async fn download_blob(
    State(state): State<AppState>,
    _: AuthenticatedDevice,
    Path(id): Path<Uuid>,
    request: Request,
) -> ApiResult<Response> {
    let access_key = request
        .headers()
        .get("blob-access-key")
        .ok_or_else(|| ApiError::InvalidRequest("Blob-Access-Key header is missing".into()))?;
    sqlx::query!(
        "SELECT id FROM blobs
         WHERE id = $1 AND access_key_hash = $2
           AND uploaded_bytes = size_bytes AND owner_id IS NOT NULL AND expires_at > now()",
        id,
        hash_access_key(access_key.as_bytes()),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("blob"))?;

    let response = ServeFile::new(get_blob_path(&state, id))
        .try_call(request)
        .await?;
    match response.status() {
        StatusCode::NOT_FOUND => Err(ApiError::NotFound("blob")),
        StatusCode::RANGE_NOT_SATISFIABLE => Err(ApiError::InvalidRequest(
            "Range must be one range inside the blob".into(),
        )),
        _ => Ok(response.map(Body::new)),
    }
}
