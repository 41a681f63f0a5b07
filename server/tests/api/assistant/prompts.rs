use lanyard_server::limits::{
    MAX_HISTORY_BYTES, MAX_HISTORY_EXCHANGES, MAX_QUESTION_GRAPHEMES, MAX_QUESTION_IMAGE_BYTES,
};
use serde_json::json;
use sqlx::PgPool;

use super::{Fixture, build_exchange, build_prompt};
use crate::support::{RequestExt, encode_base64};

fn encode_jpeg(byte_count: usize) -> String {
    let mut bytes = vec![0xFF, 0xD8, 0xFF];
    bytes.resize(byte_count, 7);
    encode_base64(bytes)
}

#[sqlx::test]
async fn the_model_receives_the_history_and_then_the_question(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let mut prompt = build_prompt("And Spain?");
    prompt["history"] = json!([build_exchange("Capital of France?", "Paris")]);

    let (_answer, request) = fixture.send_prompt(&prompt).await;

    assert_eq!(request.body["model"], "test-model");
    assert_eq!(
        request.body["messages"].as_array().unwrap()[1..],
        [
            json!({"role": "user", "content": "Capital of France?"}),
            json!({"role": "assistant", "content": "Paris"}),
            json!({"role": "user", "content": "And Spain?"}),
        ]
    );
}

#[sqlx::test]
async fn the_largest_image_reaches_the_model_as_a_data_uri(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let image = encode_jpeg(MAX_QUESTION_IMAGE_BYTES);
    let mut prompt = build_prompt("What is this?");
    prompt["question"]["image"] = json!(image);

    let (_answer, request) = fixture.send_prompt(&prompt).await;

    let expected_content = json!([
        {"type": "image_url", "image_url": {"url": format!("data:image/jpeg;base64,{image}")}},
        {"type": "text", "text": "What is this?"},
    ]);
    assert!(request.body["messages"][1]["content"] == expected_content);
}

#[sqlx::test]
async fn the_request_to_the_model_is_the_same_for_every_account(pool: PgPool) {
    let mut fixture = Fixture::start(pool).await;
    let (_, first_request) = fixture.submit_question().await;

    fixture.device = fixture.app.register_device().await;
    let (_, second_request) = fixture.submit_question().await;

    assert_eq!(first_request.body, second_request.body);
}

#[sqlx::test]
async fn an_invalid_question_is_refused(pool: PgPool) {
    let fixture = Fixture::start(pool).await;

    for question in [
        json!({"text": " \n"}),
        json!({"text": "a".repeat(MAX_QUESTION_GRAPHEMES + 1)}),
        json!({"text": "What is this?", "image": "https://images.invalid/a.jpg"}),
        json!({"text": "What is this?", "image": encode_base64("<svg/>")}),
    ] {
        let prompt = json!({"history": [], "question": question});
        fixture
            .post_prompt(&prompt)
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn an_image_over_the_byte_limit_is_refused(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let mut prompt = build_prompt("");
    prompt["question"]["image"] = json!(encode_jpeg(MAX_QUESTION_IMAGE_BYTES + 1));

    fixture
        .post_prompt(&prompt)
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn a_second_image_is_refused(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let question = json!({"text": "What is this?", "image": encode_jpeg(10)});
    let prompt =
        json!({"history": [{"question": question, "answer": "A cat"}], "question": question});

    fixture
        .post_prompt(&prompt)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn a_history_over_the_exchange_limit_is_refused(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let mut prompt = build_prompt("Why?");
    prompt["history"] = json!(vec![
        build_exchange("Why?", "No");
        MAX_HISTORY_EXCHANGES + 1
    ]);

    fixture
        .post_prompt(&prompt)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn a_history_over_the_byte_limit_is_refused(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let mut prompt = build_prompt("Why?");
    prompt["history"] = json!([build_exchange("?", &"a".repeat(MAX_HISTORY_BYTES))]);

    fixture
        .post_prompt(&prompt)
        .expect_error(413, "too_large")
        .await;
}
