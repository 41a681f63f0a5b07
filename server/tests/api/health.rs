use sqlx::PgPool;

use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn health_needs_no_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/health").expect_status(204).await;
}
