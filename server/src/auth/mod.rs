mod authenticated_device;
mod bearer_token;
mod mailer;
mod registration_token;
mod sign_in;

pub use authenticated_device::{AuthenticatedDevice, authenticate_token};
pub use bearer_token::{BearerToken, TokenKeys};
pub use mailer::Mailer;
pub use registration_token::{consume_registration_token, delete_expired_registration_tokens};
pub use sign_in::delete_expired_challenges;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in::request_code))
        .routes(routes!(sign_in::verify_code))
        .routes(routes!(bearer_token::refresh_token))
}
