use lanyard_server::limits::{MAX_POST_CIPHERTEXT_BYTES, POSTS_PER_ACCOUNT_PER_HOUR};
use serde_json::json;
use sqlx::PgPool;

use super::{JPEG, build_public_post};
use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn repeated_request_publishes_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let body = build_public_post(&[author.upload_image(JPEG).await]);
    let id = author.publish_post(&body).await;

    let repeated = author
        .put(&format!("/posts/{id}"))
        .json(&body)
        .expect_json()
        .await;

    assert_eq!(repeated["imageIds"], body["imageIds"]);
    assert_eq!(app.count_rows("posts").await, 1);
}

#[sqlx::test]
async fn another_account_cannot_overwrite_a_post(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;

    reader
        .put(&format!("/posts/{id}"))
        .json(&json!({"text": "replaced", "imageIds": []}))
        .expect_error(400, "invalid_request")
        .await;

    assert_eq!(reader.find_post(&id).await["text"], "hello");
}

#[sqlx::test]
async fn text_is_limited_to_2000_graphemes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let build_body = |count| json!({"text": "👨‍👩‍👧‍👦".repeat(count), "imageIds": []});

    author
        .request_new_post(&build_body(2000))
        .expect_status(200)
        .await;
    author
        .request_new_post(&build_body(2001))
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn oversized_ciphertext_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let ciphertext = "AAAA".repeat(MAX_POST_CIPHERTEXT_BYTES / 3 + 1);

    author
        .request_new_post(&json!({"ciphertext": ciphertext, "imageIds": []}))
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn invalid_content_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;

    for body in [
        json!({"imageIds": []}),
        json!({"text": " \n", "imageIds": []}),
        json!({"text": "a\0b", "imageIds": []}),
        json!({"text": "both", "ciphertext": "AAEC", "imageIds": []}),
    ] {
        author
            .request_new_post(&body)
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn publishing_is_rate_limited_per_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let body = build_public_post(&[]);
    for _ in 0..POSTS_PER_ACCOUNT_PER_HOUR.get() {
        author.publish_post(&body).await;
    }

    author
        .request_new_post(&body)
        .expect_error(429, "rate_limited")
        .await;
    reader.request_new_post(&body).expect_status(200).await;
}
