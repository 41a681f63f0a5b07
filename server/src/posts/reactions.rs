use axum::extract::State;
use axum::http::StatusCode;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::limits::MAX_REACTION_CIPHERTEXT_BYTES;
use crate::state::AppState;
use crate::text::validate_text;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(set_post_reaction, delete_post_reaction))
}

#[derive(Deserialize, ToSchema)]
struct PostReaction {
    /// One emoji for a public post, and base64 ciphertext for a private post.
    content: String,
}

/// Sets the account's one reaction to a post.
#[utoipa::path(put, path = "/posts/{id}/reaction", params(("id" = Uuid, Path)), request_body = PostReaction, responses((status = 204, description = "Stored")))]
async fn set_post_reaction(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
    Json(reaction): Json<PostReaction>,
) -> ApiResult<StatusCode> {
    let mut transaction = device.begin_transaction(&state.pool).await?;
    let is_public = sqlx::query_scalar!(
        r#"SELECT text IS NOT NULL AS "is_public!" FROM posts WHERE id = $1 FOR KEY SHARE"#,
        id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("post"))?;
    if is_public {
        validate_emoji(&reaction.content)?;
    } else {
        validate_ciphertext(&reaction.content)?;
    }
    sqlx::query!(
        "INSERT INTO post_reactions (post_id, account_id, content) VALUES ($1, $2, $3)
         ON CONFLICT (post_id, account_id) DO UPDATE SET content = $3",
        id,
        device.account_id,
        reaction.content,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the account's reaction to a post, if it has one.
#[utoipa::path(delete, path = "/posts/{id}/reaction", params(("id" = Uuid, Path)), responses((status = 204, description = "Removed")))]
async fn delete_post_reaction(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM post_reactions WHERE post_id = $1 AND account_id = $2",
        id,
        device.account_id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Accepts any one non-ASCII grapheme, so new emoji need no server update. Clients show only emoji.
fn validate_emoji(content: &str) -> ApiResult<()> {
    if content.is_ascii() {
        return Err(ApiError::InvalidRequest("content is not an emoji".into()));
    }
    validate_text("content", content, 1)
}

fn validate_ciphertext(content: &str) -> ApiResult<()> {
    match STANDARD.decode(content).map(|bytes| bytes.len()) {
        Ok(1..=MAX_REACTION_CIPHERTEXT_BYTES) => Ok(()),
        _ => Err(ApiError::InvalidRequest(format!(
            "content must be base64 of 1 to {MAX_REACTION_CIPHERTEXT_BYTES} bytes"
        ))),
    }
}
