use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Liveness, and the app's reachability probe.
#[utoipa::path(get, path = "/health", security(()), responses((status = 204, description = "The process is running")))]
async fn get_health() -> StatusCode {
    StatusCode::NO_CONTENT
}
