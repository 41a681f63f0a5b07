use lanyard_server::limits::{MAX_CONCURRENT_ANSWERS, MODEL_IDLE_TIMEOUT, QUESTION_BURST};
use serde_json::json;
use sqlx::PgPool;

use super::{Fixture, build_exchange, build_prompt};
use crate::support::{RequestExt, TestApp, advance_clock};

const OVERFLOW_MESSAGE: &str = "the request exceeds the available context size";

#[sqlx::test]
async fn a_server_without_a_model_refuses_questions(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    let request = device.post("/assistant").json(&build_prompt("Why?"));

    request.expect_error(501, "assistant_not_configured").await;
}

#[sqlx::test]
async fn each_model_error_maps_to_its_code(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;

    for (status, message, expected_code) in [
        (503, "Loading model", "model_busy"),
        (429, "too many requests", "model_busy"),
        (400, OVERFLOW_MESSAGE, "context_overflow"),
        (400, "maximum context length is 4096", "context_overflow"),
        (500, "image input is not supported", "image_unsupported"),
        (404, "model not found", "model_failed"),
    ] {
        let (mut answer, request) = fixture.submit_question().await;
        request.send_error(status, message);
        answer.expect_error(expected_code).await;
    }
}

#[sqlx::test]
async fn a_context_overflow_is_retried_without_the_older_history(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let mut prompt = build_prompt("Third?");
    prompt["history"] = json!([
        build_exchange("First?", "1"),
        build_exchange("Second?", "2")
    ]);
    let (_answer, request) = fixture.send_prompt(&prompt).await;

    request.send_error(400, OVERFLOW_MESSAGE);

    let retry = fixture.model.receive_request().await;
    assert_eq!(retry.body["messages"][1]["content"], "Second?");
}

#[sqlx::test]
async fn an_error_chunk_fails_the_answer(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;
    let stream = request.start_stream();

    stream.send_text("One");
    stream.send_chunk(json!({"error": {"message": "out of memory"}}));
    stream.send_done();

    answer.expect_delta("One").await;
    answer.expect_error("model_failed").await;
}

#[sqlx::test]
async fn a_stream_that_ends_without_done_fails(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;

    request.start_stream().send_text("One");

    answer.expect_delta("One").await;
    answer.expect_error("model_failed").await;
}

#[sqlx::test]
async fn an_empty_answer_fails(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, request) = fixture.submit_question().await;

    request.start_stream().send_done();

    answer.expect_error("model_failed").await;
}

#[sqlx::test]
async fn an_idle_model_times_out(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, _request) = fixture.submit_question().await;

    advance_clock(MODEL_IDLE_TIMEOUT).await;

    answer.expect_error("model_timeout").await;
}

#[sqlx::test]
async fn shutdown_ends_an_open_answer(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (mut answer, _request) = fixture.submit_question().await;

    fixture.app.stop().await;

    answer.expect_error("model_busy").await;
}

#[sqlx::test]
async fn the_rate_limit_applies_per_account(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let prompt = build_prompt("Why?");
    for _ in 0..QUESTION_BURST.get() {
        fixture.submit_question().await;
    }

    fixture
        .post_prompt(&prompt)
        .expect_error(429, "rate_limited")
        .await;

    fixture.device = fixture.app.register_device().await;
    fixture.post_prompt(&prompt).expect_status(200).await;
}

#[sqlx::test]
async fn a_node_at_its_concurrency_limit_is_busy(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let mut open_answers = Vec::new();
    for _ in 0..MAX_CONCURRENT_ANSWERS {
        open_answers.push(fixture.submit_question().await);
        if open_answers
            .len()
            .is_multiple_of(QUESTION_BURST.get() as usize)
        {
            fixture.device = fixture.app.register_device().await;
        }
    }

    let event = fixture
        .post_prompt(&build_prompt("Why?"))
        .expect_json()
        .await;

    assert_eq!(event, json!({"type": "error", "code": "model_busy"}));
}
