use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::HeaderValue;
use axum::http::header::CACHE_CONTROL;
use axum::middleware::map_response_with_state;
use tower_http::cors::{AllowHeaders, Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_axum::router::OpenApiRouter;

use crate::error::{ApiError, ErrorBody};
use crate::metrics::count_response;
use crate::relay::{ClientEvent, ServerEvent};
use crate::state::AppState;
use crate::{
    account, assistant, auth, blobs, devices, directory, health, ice, limits, posts, prekeys, relay,
};

#[derive(OpenApi)]
#[openapi(
    info(title = "Lanyard", description = "Every error response is an `ErrorBody`."),
    components(schemas(ErrorBody, ClientEvent, ServerEvent)),
    security(("bearer" = []))
)]
struct ApiDocument;

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(account::router())
        .merge(assistant::router())
        .merge(auth::router())
        .merge(blobs::router())
        .merge(devices::router())
        .merge(directory::router())
        .merge(health::router())
        .merge(ice::router())
        .merge(posts::router())
        .merge(prekeys::router())
        .merge(relay::router())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = collect_routes().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

pub(crate) fn build_router(state: AppState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.config.cors_origins.clone())
        .allow_methods(Any)
        .allow_headers(AllowHeaders::mirror_request());
    // A phone's HTTP cache is outside the app's encrypted store.
    let no_store =
        SetResponseHeaderLayer::if_not_present(CACHE_CONTROL, HeaderValue::from_static("no-store"));
    Router::from(collect_routes())
        .fallback(async || ApiError::NotFound("route"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(limits::MAX_JSON_BODY_BYTES))
        .layer(no_store)
        .layer(cors)
        .layer(map_response_with_state(state.clone(), count_response))
        .with_state(state)
}
