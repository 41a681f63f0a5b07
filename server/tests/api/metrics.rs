use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{RequestExt, TestApp, build_envelope};

#[sqlx::test]
async fn metrics_count_connections_envelopes_and_responses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "stored"))
        .await;
    sender
        .send_envelope(&build_envelope(Uuid::new_v4(), "refused"))
        .await;

    let lines = app.read_metrics().await;

    for expected_line in [
        "lanyard_connections 1",
        "lanyard_envelopes_stored_total 1",
        r#"lanyard_envelopes_refused_total{code="UnknownRecipient"} 1"#,
        r#"lanyard_http_responses_total{status="101"} 1"#,
    ] {
        assert!(lines.contains(&expected_line.into()), "{lines:#?}");
    }
}

#[sqlx::test]
async fn public_listener_serves_no_metrics(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/metrics").expect_error(404, "not_found").await;
}
