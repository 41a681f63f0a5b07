use lanyard_server::server::serve_metrics;
use sqlx::PgPool;
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::support::{ApiClient, RequestExt, TestApp, build_envelope};

#[sqlx::test]
async fn metrics_count_connections_envelopes_and_responses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let client = ApiClient::new(listener.local_addr().unwrap(), None);
    tokio::spawn(serve_metrics(app.state.clone(), listener));
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "stored"))
        .await;
    sender
        .send_envelope(&build_envelope(Uuid::new_v4(), "refused"))
        .await;

    let text = client
        .get("/metrics")
        .expect_status(200)
        .await
        .text()
        .await
        .unwrap();

    for expected_line in [
        "lanyard_connections 1",
        "lanyard_envelopes_stored_total 1",
        r#"lanyard_envelopes_refused_total{code="UnknownRecipient"} 1"#,
        r#"lanyard_http_responses_total{status="101"} 1"#,
    ] {
        assert!(text.lines().any(|line| line == expected_line), "{text}");
    }
}

#[sqlx::test]
async fn public_listener_serves_no_metrics(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/metrics").expect_error(404, "not_found").await;
}
