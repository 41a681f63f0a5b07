//! Requests that overlap an account's deletion.

use sqlx::PgPool;

use super::{JPEG, build_public_post};
use crate::support::{RequestExt, TestApp, TestDevice};

/// Returns a new account and the id of its post, which has an image.
async fn create_author(app: &TestApp) -> (TestDevice, String) {
    let author = app.register_device().await;
    let body = build_public_post(&[author.upload_image(JPEG).await]);
    let post_id = author.publish_post(&body).await;
    (author, post_id)
}

#[sqlx::test]
async fn reaction_of_the_deleted_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (author, id) = create_author(&app).await;

    let request = author
        .request_reaction(&id, "👍")
        .expect_error(401, "account_deleted");

    app.run_during_deletion(&author, "blobs", request).await;
}

#[sqlx::test]
async fn report_of_the_deleted_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (author, id) = create_author(&app).await;

    let request = author
        .request_report(&id, "spam")
        .expect_error(401, "account_deleted");

    app.run_during_deletion(&author, "blobs", request).await;
}

#[sqlx::test]
async fn new_post_of_the_deleted_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (author, _) = create_author(&app).await;

    let request = author
        .request_new_post(&build_public_post(&[]))
        .expect_error(401, "account_deleted");

    app.run_during_deletion(&author, "blobs", request).await;
}

#[sqlx::test]
async fn deletion_of_a_post_does_not_deadlock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (author, id) = create_author(&app).await;

    let request = author
        .delete(&format!("/posts/{id}"))
        .expect_error(404, "not_found");

    app.run_during_deletion(&author, "blobs", request).await;
}

#[sqlx::test]
async fn deletion_of_an_image_does_not_deadlock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let image_id = author.upload_image(JPEG).await;
    author.publish_post(&build_public_post(&[image_id])).await;

    let request = author
        .delete(&format!("/blobs/{image_id}"))
        .expect_error(404, "not_found");

    app.run_during_deletion(&author, "post_images", request)
        .await;
}

#[sqlx::test]
async fn reaction_to_a_post_of_the_deleted_account_is_not_found(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (author, id) = create_author(&app).await;
    let reader = app.register_device().await;
    reader.request_reaction(&id, "😂").expect_status(204).await;

    let request = reader
        .request_reaction(&id, "👍")
        .expect_error(404, "not_found");

    app.run_during_deletion(&author, "post_reactions", request)
        .await;
}

#[sqlx::test]
async fn accounts_that_reacted_to_each_other_do_not_deadlock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, alice_post_id) = create_author(&app).await;
    let (bob, bob_post_id) = create_author(&app).await;
    for (reader, id) in [(&alice, bob_post_id), (&bob, alice_post_id)] {
        reader.request_reaction(&id, "👍").expect_status(204).await;
        reader.request_report(&id, "spam").expect_status(204).await;
    }

    let request = bob.delete("/account").expect_status(204);

    app.run_during_deletion(&alice, "post_reports", request)
        .await;
}
