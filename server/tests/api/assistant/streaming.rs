use lanyard_server::limits::{ANSWER_HEARTBEAT_INTERVAL, MAX_ANSWER_BYTES};
use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{advance_clock, wait_until};

#[sqlx::test]
async fn each_delta_arrives_before_the_model_sends_the_next(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();

    for text in ["Because", " it is.\n"] {
        stream.send_text(text);
        answer.expect_delta(text).await;
    }
    stream.send_done();

    answer
        .expect_event(json!({"type": "done", "isTruncated": false}))
        .await;
}

#[sqlx::test]
async fn an_event_split_inside_a_character_is_reassembled(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();

    let chunk = json!({"choices": [{"delta": {"content": "山🏔"}}]});
    for byte in format!("data: {chunk}\r\n\r\n").bytes() {
        stream.send_bytes(&[byte]);
    }

    answer.expect_delta("山🏔").await;
}

#[sqlx::test]
async fn chunks_without_answer_text_are_skipped(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();

    stream.send_bytes(b": keep-alive\n\n");
    stream.send_chunk(json!({"choices": [{"delta": {"role": "assistant", "content": null}}]}));
    stream.send_chunk(json!({"choices": [{"delta": {"reasoning_content": "Hmm"}}]}));
    stream.send_chunk(json!({"choices": []}));
    stream.send_text("Yes");

    answer.expect_delta("Yes").await;
}

#[sqlx::test]
async fn the_token_limit_marks_the_answer_as_truncated(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();

    stream.send_text("One, two");
    stream.send_chunk(json!({"choices": [{"delta": {}, "finish_reason": "length"}]}));
    stream.send_done();

    answer.expect_delta("One, two").await;
    answer
        .expect_event(json!({"type": "done", "isTruncated": true}))
        .await;
}

#[sqlx::test]
async fn an_answer_ends_at_the_byte_limit(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();
    let longest_text = "a".repeat(MAX_ANSWER_BYTES);

    stream.send_text(&longest_text);
    stream.send_text("b");

    answer.expect_delta(&longest_text).await;
    answer
        .expect_event(json!({"type": "done", "isTruncated": true}))
        .await;
}

#[sqlx::test]
async fn a_heartbeat_is_sent_while_the_model_is_idle(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, _request) = fixture.submit_question().await;

    advance_clock(ANSWER_HEARTBEAT_INTERVAL).await;

    assert_eq!(answer.read_line().await, json!({"type": "heartbeat"}));
}

#[sqlx::test]
async fn a_client_disconnect_cancels_the_model_request(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();
    stream.send_text("One");
    answer.expect_delta("One").await;

    drop(answer);

    wait_until(async || stream.is_closed()).await;
}
