use lanyard_server::limits::COMMIT_TIMEOUT;
use serde_json::json;
use sqlx::PgPool;

use super::build_envelopes;
use crate::support::{RequestExt, TestApp, TestSocket, advance_clock, build_envelope};

#[sqlx::test]
async fn terminated_database_connections_are_replaced(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "before"))
        .await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )
    .await;

    assert_eq!(
        sender
            .send_envelope(&build_envelope(recipient.id, "after"))
            .await,
        "stored"
    );
    recipient.connect().await.receive_envelopes(2).await;
}

#[sqlx::test]
async fn failed_commit_is_refused_and_can_be_repeated(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelope = build_envelope(recipient.id, "x");

    app.execute_sql("ALTER TABLE sender_quotas RENAME TO missing")
        .await;
    assert_eq!(sender.send_envelope(&envelope).await, "unavailable");

    app.execute_sql("ALTER TABLE missing RENAME TO sender_quotas")
        .await;
    assert_eq!(sender.send_envelope(&envelope).await, "stored");
}

#[sqlx::test]
async fn stalled_commit_is_refused_at_its_timeout(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let _blocker = app.lock_rows("mailboxes").await;
    sender
        .send_event(json!({"type": "envelope", "envelopes": build_envelopes(recipient.id, 1)}))
        .await;
    app.wait_for_blocked_queries(1).await;

    advance_clock(COMMIT_TIMEOUT).await;

    assert_eq!(
        sender.expect_event("ack").await["refusals"][0]["code"],
        "unavailable"
    );
}

#[sqlx::test]
async fn failed_deletion_closes_the_connection(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql("ALTER TABLE sender_quotas RENAME TO missing")
        .await;
    let mut socket = recipient.connect().await;

    socket.drain_envelopes(1).await;

    socket.expect_error("unavailable").await;
}

#[sqlx::test]
async fn shutdown_closes_sockets_and_commits_queued_deletions(pool: PgPool) {
    let mut app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    let mut socket = recipient.connect().await;
    socket.drain_envelopes(1).await;
    socket.expect_no_event().await;
    drop(socket);

    tokio::join!(app.stop(), async move {
        sender.expect_error("unavailable").await
    });

    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[sqlx::test]
async fn stored_envelope_survives_a_restart(pool: PgPool) {
    let mut app = TestApp::start(pool.clone()).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    drop(sender);

    app.stop().await;
    let restarted = TestApp::start(pool).await;

    let mut socket = TestSocket::open(restarted.address).await;
    socket.authenticate(&recipient.token).await;
    socket.receive_envelopes(1).await;
}

#[sqlx::test]
async fn revocation_takes_effect_without_its_notification(pool: PgPool) {
    let (app, other_node) = (
        TestApp::start(pool.clone()).await,
        TestApp::start(pool).await,
    );
    let device = app.register_device().await;
    let mut socket = device.connect().await;

    other_node.register_device_with_email(&device.email).await;
    app.run_jobs().await;

    socket.expect_event("revoked").await;
}

#[sqlx::test]
async fn account_deletion_takes_effect_without_its_notification(pool: PgPool) {
    let (app, other_node) = (
        TestApp::start(pool.clone()).await,
        TestApp::start(pool).await,
    );
    let device = app.register_device().await;
    let mut socket = device.connect().await;

    other_node
        .delete("/account")
        .bearer_auth(&device.token)
        .expect_status(204)
        .await;
    app.run_jobs().await;

    socket.expect_error("account_deleted").await;
}
