use lanyard_server::limits::POST_PAGE_LENGTH;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{build_private_post, build_public_post};
use crate::support::{RequestExt, TestApp};

fn list_ids(page: &Value) -> Vec<&str> {
    let posts = page["posts"].as_array().unwrap();
    posts
        .iter()
        .map(|post| post["id"].as_str().unwrap())
        .collect()
}

#[sqlx::test]
async fn other_members_list_only_public_posts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let public_id = author.publish_post(&build_public_post(&[])).await;
    author.publish_post(&build_private_post(&[])).await;

    for path in ["/posts", &format!("/posts?authorId={}", author.account_id)] {
        assert_eq!(
            list_ids(&reader.get(path).expect_json().await),
            [&public_id]
        );
    }
}

#[sqlx::test]
async fn author_lists_own_private_posts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let public_id = author.publish_post(&build_public_post(&[])).await;
    let private_id = author.publish_post(&build_private_post(&[])).await;
    reader.publish_post(&build_public_post(&[])).await;

    let page = author
        .get(&format!("/posts?authorId={}", author.account_id))
        .expect_json()
        .await;

    assert_eq!(list_ids(&page), [&private_id, &public_id]);
}

#[sqlx::test]
async fn new_post_does_not_shift_the_next_page(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let body = build_public_post(&[]);
    let oldest_id = author.publish_post(&body).await;
    for _ in 0..POST_PAGE_LENGTH {
        author.publish_post(&body).await;
    }
    let first_page = author.get("/posts").expect_json().await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    author.publish_post(&body).await;
    let last_page = author
        .get(&format!("/posts?cursor={cursor}"))
        .expect_json()
        .await;

    assert_eq!(list_ids(&first_page).len(), POST_PAGE_LENGTH);
    assert_eq!(list_ids(&last_page), [&oldest_id]);
    assert!(last_page["nextCursor"].is_null());
}

#[sqlx::test]
async fn malformed_cursor_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;

    author
        .get("/posts?cursor=abc")
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn lookup_is_limited_to_one_page(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let ids = vec![Uuid::nil(); POST_PAGE_LENGTH + 1];

    author
        .post("/posts/lookup")
        .json(&json!({"ids": ids}))
        .expect_error(400, "invalid_request")
        .await;
}
