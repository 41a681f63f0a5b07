use std::time::Duration;

use futures_util::SinkExt;
use lanyard_server::limits;
use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::tungstenite::Message;

use super::{build_envelopes, overflow_socket_buffers};
use crate::support::{TestApp, TestSocket, advance_clock, wait_until};

/// Real time that may pass in a test, in addition to what it advances.
const MARGIN: Duration = Duration::from_secs(5);

#[sqlx::test]
async fn second_connection_replaces_the_first(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut first = recipient.connect().await;

    let mut second = recipient.connect().await;

    first.expect_error("connection_replaced").await;
    sender
        .send_envelopes(&build_envelopes(recipient.id, 1))
        .await;
    second.receive_envelopes(1).await;
}

#[sqlx::test]
async fn older_socket_that_authenticates_late_does_not_replace_the_newer(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut older = TestSocket::open(app.address).await;
    let mut newer = recipient.connect().await;

    let answer = older.authenticate(&recipient.token).await;

    assert_eq!(answer["code"], "connection_replaced", "{answer}");
    sender
        .send_envelopes(&build_envelopes(recipient.id, 1))
        .await;
    newer.receive_envelopes(1).await;
}

#[sqlx::test]
async fn first_event_must_be_auth(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut socket = TestSocket::open(app.address).await;

    socket.send_event(json!({"type": "heartbeat"})).await;

    socket.expect_error("invalid_request").await;
}

#[sqlx::test]
async fn first_frame_has_a_deadline(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let mut timely = TestSocket::open(app.address).await;
    let mut silent = TestSocket::open(app.address).await;

    advance_clock(limits::FIRST_FRAME_TIMEOUT - MARGIN).await;
    assert_eq!(timely.authenticate(&device.token).await["type"], "ready");

    advance_clock(MARGIN).await;
    silent.expect_error("invalid_request").await;
}

#[sqlx::test]
async fn connection_closes_when_heartbeats_stop(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut socket = app.register_device().await.connect().await;

    for _ in 0..2 {
        advance_clock(limits::IDLE_TIMEOUT - MARGIN).await;
        socket.expect_no_event().await;
    }

    advance_clock(limits::IDLE_TIMEOUT).await;
    assert_eq!(socket.receive_event().await, None);
}

#[sqlx::test]
async fn connection_closes_when_a_write_stalls(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut stalled_socket = recipient.connect().await;
    let envelopes = overflow_socket_buffers(&mut sender, recipient.id).await;
    drop(sender);

    // The timeout starts only once the buffers are full, which the client cannot observe.
    wait_until(async || {
        advance_clock(limits::SOCKET_WRITE_TIMEOUT).await;
        app.read_metrics()
            .await
            .contains(&"lanyard_connections 0".into())
    })
    .await;

    let mut frame_count = 0;
    while stalled_socket.receive_event().await.is_some() {
        frame_count += 1;
    }
    assert!(frame_count < envelopes.len());
}

#[sqlx::test]
async fn malformed_frames_get_an_error(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let invalid_base64 = json!({"type": "presence", "toDeviceId": device.id, "ciphertext": "*"});

    for message in [
        Message::text(""),
        Message::text("[".repeat(10_000)),
        Message::text(r#"{"type": "unknown"}"#),
        Message::text(r#"{"type": "auth", "token": "second"}"#),
        Message::text(r#"{"type": "ack", "ids": ["not-an-id"]}"#),
        Message::text(r#"{"type": "envelope", "envelopes": [{}]}"#),
        Message::text(invalid_base64.to_string()),
        Message::binary(vec![0xff, 0]),
    ] {
        let mut socket = device.connect().await;
        socket.stream.send(message).await.unwrap();
        socket.expect_error("invalid_request").await;
    }
}

#[sqlx::test]
async fn message_is_limited_to_one_mib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut socket = app.register_device().await.connect().await;
    let mut text = r#"{"type": "heartbeat"}"#.to_owned();
    text += &" ".repeat(limits::MAX_WEBSOCKET_MESSAGE_BYTES - text.len());

    socket.stream.send(Message::text(&text)).await.unwrap();
    socket.expect_event("heartbeat").await;

    // The server refuses on reading the header, and may close before the write ends.
    let _ = socket.stream.send(Message::text(text + " ")).await;
    socket.expect_error("invalid_request").await;
}

#[sqlx::test]
async fn frame_holds_at_most_512_envelopes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelopes = build_envelopes(recipient.id, limits::MAX_ENVELOPES_PER_FRAME + 1);

    assert_eq!(
        sender.send_envelopes(&envelopes[1..]).await,
        ["stored"; limits::MAX_ENVELOPES_PER_FRAME]
    );

    sender
        .send_event(json!({"type": "envelope", "envelopes": envelopes}))
        .await;
    sender.expect_error("invalid_request").await;
}

#[sqlx::test]
async fn acknowledgement_holds_at_most_512_ids(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let mut socket = device.connect().await;
    let envelopes = build_envelopes(device.id, limits::MAX_ENVELOPES_PER_FRAME + 1);

    socket.acknowledge_envelopes(&envelopes[1..]).await;
    socket.expect_no_event().await;

    socket.acknowledge_envelopes(&envelopes).await;
    socket.expect_error("invalid_request").await;
}
