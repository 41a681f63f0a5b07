use sqlx::PgPool;

use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn health_needs_no_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/health").expect_status(204).await;
}

#[sqlx::test]
async fn node_with_a_database_is_ready(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/ready").expect_status(204).await;
}

#[sqlx::test]
async fn node_without_a_database_is_live_but_not_ready(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.state.pool.close().await;

    app.get("/health").expect_status(204).await;
    app.get("/ready").expect_error(503, "unavailable").await;
}
