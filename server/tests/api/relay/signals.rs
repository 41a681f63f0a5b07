use lanyard_server::limits::MAX_ENVELOPE_BYTES;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, encode_base64};

fn build_signal(event_type: &str, recipient_id: Uuid, ciphertext_bytes: usize) -> Value {
    let ciphertext = encode_base64(vec![0; ciphertext_bytes]);
    json!({"type": event_type, "toDeviceId": recipient_id, "ciphertext": ciphertext})
}

#[sqlx::test]
async fn every_signal_type_is_forwarded_with_its_sender(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);
    let (mut sender, mut socket) = (alice.connect().await, bob.connect().await);

    for event_type in [
        "presence",
        "call.offer",
        "call.answer",
        "call.ice",
        "call.end",
    ] {
        sender.send_event(build_signal(event_type, bob.id, 3)).await;

        let expected = json!({"type": event_type, "fromDeviceId": alice.id, "ciphertext": "AAAA"});
        assert_eq!(socket.receive_event().await, Some(expected));
    }
}

#[sqlx::test]
async fn signal_to_an_offline_device_is_dropped_without_an_answer(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;

    sender
        .send_event(build_signal("call.offer", recipient.id, 3))
        .await;

    sender.expect_no_event().await;
    recipient.connect().await.expect_no_event().await;
}

#[sqlx::test]
async fn signal_is_limited_to_the_size_of_an_envelope(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut socket = recipient.connect().await;

    sender
        .send_event(build_signal(
            "call.offer",
            recipient.id,
            MAX_ENVELOPE_BYTES + 1,
        ))
        .await;
    sender
        .send_event(build_signal("call.end", recipient.id, MAX_ENVELOPE_BYTES))
        .await;

    socket.expect_event("call.end").await;
}
