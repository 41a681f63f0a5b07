//! The feed: public posts in plaintext, and private posts as ciphertext under a random id.

mod create;
mod delete;
mod images;
pub mod moderation;
mod reactions;
mod read;
mod reports;

use utoipa_axum::router::OpenApiRouter;

pub use self::read::read_public_page;
use crate::state::AppState;

pub(crate) fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(create::router())
        .merge(delete::router())
        .merge(images::router())
        .merge(reactions::router())
        .merge(read::router())
        .merge(reports::router())
}
