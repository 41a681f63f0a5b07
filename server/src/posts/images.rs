//! A post's images are blobs: ciphertext for a private post, and a JPEG or PNG for a public one.

use axum::body::Body;
use axum::extract::State;
use axum::http::header::{
    CONTENT_DISPOSITION, CONTENT_SECURITY_POLICY, CONTENT_TYPE, X_CONTENT_TYPE_OPTIONS,
};
use axum::response::{IntoResponse, Response};
use sqlx::PgConnection;
use tokio::fs::File;
use tokio::io::AsyncReadExt;
use tokio_util::io::ReaderStream;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::blobs::{get_blob_path, map_open_error};
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::image_signatures::{JPEG_SIGNATURE, PNG_SIGNATURE};
use crate::limits::MAX_POST_IMAGE_BYTES;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(download_post_image))
}

/// Streams an image of a public post, with headers that keep a browser from running it.
#[utoipa::path(
    get,
    path = "/posts/images/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "A JPEG or PNG", content_type = "image/*"))
)]
async fn download_post_image(
    State(state): State<AppState>,
    _: AuthenticatedDevice,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let content_type = sqlx::query_scalar!(
        "SELECT content_type FROM post_images WHERE blob_id = $1",
        id
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten()
    .ok_or(ApiError::NotFound("image"))?;
    let file = File::open(get_blob_path(&state, id))
        .await
        .map_err(map_open_error)?;
    let headers = [
        (CONTENT_TYPE, content_type.as_str()),
        (X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (CONTENT_SECURITY_POLICY, "default-src 'none'; sandbox"),
        (CONTENT_DISPOSITION, "attachment"),
    ];
    Ok((headers, Body::from_stream(ReaderStream::new(file))).into_response())
}

/// Links the author's blobs to a new post, and removes their expiry.
pub async fn attach_images(
    state: &AppState,
    connection: &mut PgConnection,
    post_id: Uuid,
    blob_ids: &[Uuid],
) -> ApiResult<()> {
    for (index, &blob_id) in (0_i16..).zip(blob_ids) {
        let build_error =
            |problem| ApiError::InvalidRequest(format!("imageIds[{index}] {problem}"));
        let blob = sqlx::query!(
            r#"UPDATE blobs SET expires_at = 'infinity' FROM posts
               WHERE blobs.id = $1 AND posts.id = $2 AND owner_id = author_id
                 AND uploaded_bytes = size_bytes AND expires_at > now()
               RETURNING size_bytes, text IS NOT NULL AS "is_public!""#,
            blob_id,
            post_id,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| build_error("is not a complete blob of the author"))?;
        if blob.size_bytes > MAX_POST_IMAGE_BYTES {
            return Err(ApiError::TooLarge(format!(
                "imageIds[{index}] has {} bytes; the limit is {MAX_POST_IMAGE_BYTES}",
                blob.size_bytes
            )));
        }
        let content_type = if blob.is_public {
            let detected_type = detect_content_type(state, blob_id)
                .await
                .map_err(map_open_error)?;
            Some(detected_type.ok_or_else(|| build_error("is not a JPEG or PNG"))?)
        } else {
            None
        };
        sqlx::query!(
            "INSERT INTO post_images (blob_id, post_id, index, content_type) VALUES ($1, $2, $3, $4)
             ON CONFLICT DO NOTHING RETURNING blob_id",
            blob_id,
            post_id,
            index,
            content_type,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| build_error("already belongs to a post"))?;
    }
    Ok(())
}

async fn detect_content_type(state: &AppState, id: Uuid) -> std::io::Result<Option<&'static str>> {
    let mut prefix = Vec::new();
    File::open(get_blob_path(state, id))
        .await?
        .take(PNG_SIGNATURE.len() as u64)
        .read_to_end(&mut prefix)
        .await?;
    Ok(
        [(JPEG_SIGNATURE, "image/jpeg"), (PNG_SIGNATURE, "image/png")]
            .into_iter()
            .find(|(signature, _)| prefix.starts_with(signature))
            .map(|(_, content_type)| content_type),
    )
}
