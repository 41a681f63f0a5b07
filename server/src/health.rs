use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .routes(routes!(get_readiness))
}

/// Liveness, and the app's reachability probe.
#[utoipa::path(get, path = "/health", security(()), responses((status = 204, description = "The process is running")))]
async fn get_health() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Readiness, for a load balancer. It ignores NATS, without which a node still stores and delivers.
#[utoipa::path(get, path = "/ready", security(()), responses((status = 204, description = "The database answers")))]
async fn get_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    // The pool tests a connection before it returns one.
    state.pool.acquire().await?;
    Ok(StatusCode::NO_CONTENT)
}
