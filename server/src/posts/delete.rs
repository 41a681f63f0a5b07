use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::account::lock_account;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_post))
}

/// Deletes one of the account's own posts, with its images, reactions and reports.
#[utoipa::path(delete, path = "/posts/{id}", params(("id" = Uuid, Path)), responses((status = 204, description = "Deleted")))]
async fn delete_post(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if delete_post_rows(&state.pool, id, Some(device.account_id)).await? {
        Ok(StatusCode::NO_CONTENT)
    } else {
        Err(ApiError::NotFound("post"))
    }
}

/// Returns whether a post matched. An `author_id` of `None` matches any author.
///
/// The images lose their owner, which ends downloads at once and has the blob job remove the files.
pub async fn delete_post_rows(
    pool: &PgPool,
    id: Uuid,
    author_id: Option<Uuid>,
) -> sqlx::Result<bool> {
    let mut transaction = pool.begin().await?;
    let Some(author_id) = sqlx::query_scalar!(
        "SELECT author_id FROM posts WHERE id = $1 AND author_id = coalesce($2, author_id)",
        id,
        author_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    else {
        return Ok(false);
    };
    lock_account(&mut transaction, author_id).await?;
    sqlx::query!(
        "UPDATE blobs SET owner_id = NULL WHERE id IN (SELECT blob_id FROM post_images WHERE post_id = $1)",
        id
    )
    .execute(&mut *transaction)
    .await?;
    let deletion = sqlx::query!("DELETE FROM posts WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(deletion.rows_affected() == 1)
}
