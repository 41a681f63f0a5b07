use serde_json::json;
use sqlx::PgPool;

use super::{build_private_post, build_public_post};
use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn each_member_has_one_reaction(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;

    author.request_reaction(&id, "👍").expect_status(204).await;
    reader.request_reaction(&id, "😂").expect_status(204).await;
    reader.request_reaction(&id, "👍").expect_status(204).await;

    let post = reader.find_post(&id).await;
    assert_eq!(post["reactionCounts"], json!({"👍": 2}));
    assert_eq!(post["ownReaction"], "👍");
}

#[sqlx::test]
async fn removal_keeps_the_reactions_of_others(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;
    author.request_reaction(&id, "👍").expect_status(204).await;
    reader.request_reaction(&id, "😂").expect_status(204).await;

    reader
        .delete(&format!("/posts/{id}/reaction"))
        .expect_status(204)
        .await;

    assert_eq!(
        reader.find_post(&id).await["reactionCounts"],
        json!({"👍": 1})
    );
}

#[sqlx::test]
async fn public_reaction_is_one_emoji(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;

    for content in ["", "a", "👍👍", "👍\0"] {
        author
            .request_reaction(&id, content)
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn private_reaction_is_ciphertext(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let id = author.publish_post(&build_private_post(&[])).await;

    author
        .request_reaction(&id, "👍")
        .expect_error(400, "invalid_request")
        .await;
    author
        .request_reaction(&id, "AAEC")
        .expect_status(204)
        .await;
}
