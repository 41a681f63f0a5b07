use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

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
    sqlx::query_scalar!(
        r#"WITH deleted AS (
               DELETE FROM posts WHERE id = $1 AND author_id = coalesce($2, author_id) RETURNING id
           ), released AS (
               UPDATE blobs SET owner_id = NULL
               WHERE id IN (SELECT blob_id FROM post_images JOIN deleted ON deleted.id = post_id)
           )
           SELECT EXISTS (SELECT FROM deleted) AS "is_deleted!""#,
        id,
        author_id,
    )
    .fetch_one(pool)
    .await
}
