use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::images::attach_images;
use super::read::{Post, find_posts};
use crate::auth::AuthenticatedDevice;
use crate::binary::Base64;
use crate::client_id::validate_client_id;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::limits::{self, MAX_POST_CIPHERTEXT_BYTES};
use crate::state::AppState;
use crate::text::validate_text;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_post))
}

/// Has exactly one of `text` (a public post) and `ciphertext` (a private post).
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewPost {
    text: Option<String>,
    ciphertext: Option<Base64>,
    /// Complete blobs of the author. They last as long as the post.
    image_ids: Vec<Uuid>,
}

/// Publishes a post. Repeating the request changes nothing and returns the same post.
#[utoipa::path(put, path = "/posts/{id}", params(("id" = Uuid, Path)), request_body = NewPost, responses((status = 200, body = Post)))]
async fn create_post(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
    Json(post): Json<NewPost>,
) -> ApiResult<Json<Post>> {
    let author_id = device.account_id;
    validate_client_id("id", id)?;
    validate_post(&post)?;
    state
        .rate_limiters
        .posts_by_account
        .check_key(&author_id)
        .map_err(|_| ApiError::RateLimited("posts per account"))?;

    let mut transaction = device.begin_transaction(&state.pool).await?;
    let insertion = sqlx::query!(
        "INSERT INTO posts (id, author_id, text, ciphertext) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING",
        id,
        author_id,
        post.text,
        post.ciphertext.as_deref(),
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 1 {
        attach_images(&state, &mut transaction, id, &post.image_ids).await?;
    }
    let stored_post = find_posts(&mut *transaction, &[id], author_id)
        .await?
        .pop()
        .filter(|stored_post| stored_post.author_id == author_id)
        .ok_or_else(|| ApiError::InvalidRequest("id belongs to another author's post".into()))?;
    transaction.commit().await?;
    Ok(Json(stored_post))
}

fn validate_post(post: &NewPost) -> ApiResult<()> {
    limits::require_max_items("imageIds", &post.image_ids, limits::MAX_POST_IMAGES)?;
    match (&post.text, &post.ciphertext) {
        (Some(text), None) if text.trim().is_empty() && post.image_ids.is_empty() => Err(
            ApiError::InvalidRequest("text and imageIds are both empty".into()),
        ),
        (Some(text), None) => validate_text("text", text, limits::MAX_POST_GRAPHEMES),
        (None, Some(ciphertext)) if ciphertext.len() > MAX_POST_CIPHERTEXT_BYTES => {
            Err(ApiError::TooLarge(format!(
                "ciphertext has {} bytes; the limit is {MAX_POST_CIPHERTEXT_BYTES}",
                ciphertext.len()
            )))
        }
        (None, Some(_)) => Ok(()),
        _ => Err(ApiError::InvalidRequest(
            "exactly one of text and ciphertext is required".into(),
        )),
    }
}
