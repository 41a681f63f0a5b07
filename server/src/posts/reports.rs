use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(report_post))
}

#[derive(Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum ReportReason {
    Spam,
    Harassment,
    Explicit,
    Illegal,
    Other,
}

#[derive(Deserialize, ToSchema)]
struct PostReport {
    reason: ReportReason,
}

/// Reports a public post to the operator. An account's later report replaces its earlier one.
#[utoipa::path(put, path = "/posts/{id}/report", params(("id" = Uuid, Path)), request_body = PostReport, responses((status = 204, description = "Stored")))]
async fn report_post(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
    Json(report): Json<PostReport>,
) -> ApiResult<StatusCode> {
    let mut transaction = device.begin_transaction(&state.pool).await?;
    sqlx::query!(
        "INSERT INTO post_reports (post_id, reporter_id, reason)
         SELECT id, $2, $3 FROM posts WHERE id = $1 AND text IS NOT NULL FOR KEY SHARE
         ON CONFLICT (post_id, reporter_id) DO UPDATE SET reason = $3
         RETURNING post_id",
        id,
        device.account_id,
        report.reason as ReportReason,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("public post"))?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
