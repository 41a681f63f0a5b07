use futures_util::future::join_all;
use lanyard_server::limits;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{RequestExt, TestApp, TestDevice};

async fn claim_prekeys(requester: &TestDevice, device_id: Uuid) -> Value {
    requester
        .post("/prekeys/claim")
        .json(&json!({"deviceIds": [device_id]}))
        .expect_json()
        .await
}

#[sqlx::test]
async fn claim_returns_the_latest_signed_prekeys(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);
    let upload = bob.keys.build_prekeys(2, 0..0);
    bob.put("/prekeys").json(&upload).expect_status(204).await;

    let bundle = &claim_prekeys(&alice, bob.id).await["bundles"][0];

    assert_eq!(bundle["signedPrekey"], upload["signedPrekey"]);
    assert_eq!(bundle["kemPrekey"], upload["kemPrekey"]);
}

#[sqlx::test]
async fn concurrent_claims_get_each_one_time_prekey_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);

    let results = join_all((0..5).map(|_| claim_prekeys(&alice, bob.id))).await;

    let mut ids: Vec<_> = results
        .iter()
        .map(|result| result["bundles"][0]["oneTimePrekey"]["id"].as_i64())
        .collect();
    ids.sort();
    assert_eq!(ids, [None, None, Some(1), Some(2), Some(3)]);
}

#[sqlx::test]
async fn claim_names_unknown_and_revoked_devices(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let revoked = app.register_device().await;
    let device = app.register_device_with_email(&revoked.email).await;

    for (id, code) in [
        (Uuid::new_v4(), "unknown_recipient"),
        (revoked.id, "recipient_revoked"),
    ] {
        let expected = json!({"bundles": [], "refusals": [{"deviceId": id, "code": code}]});
        assert_eq!(claim_prekeys(&device, id).await, expected);
    }
}

#[sqlx::test]
async fn claims_are_limited_per_requester_and_target(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);
    let carol = app.register_device().await;
    for _ in 0..limits::PREKEY_CLAIMS_PER_PAIR_PER_HOUR.get() {
        assert_eq!(claim_prekeys(&alice, bob.id).await["refusals"], json!([]));
    }

    // Pruning the rate limiters must not reset a limit that is in use.
    app.run_jobs().await;

    assert_eq!(
        claim_prekeys(&alice, bob.id).await["refusals"][0]["code"],
        "rate_limited"
    );
    assert_eq!(claim_prekeys(&carol, bob.id).await["refusals"], json!([]));
}

#[sqlx::test]
async fn upload_takes_at_most_100_one_time_prekeys(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let build_request = |count| {
        device
            .put("/prekeys")
            .json(&device.keys.build_prekeys(1, 0..count as i32))
    };

    build_request(limits::MAX_ONE_TIME_PREKEYS_PER_UPLOAD)
        .expect_status(204)
        .await;
    build_request(limits::MAX_ONE_TIME_PREKEYS_PER_UPLOAD + 1)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn only_the_newest_200_one_time_prekeys_are_kept(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for ids in [4..104, 104..202] {
        device
            .put("/prekeys")
            .json(&device.keys.build_prekeys(1, ids))
            .expect_status(204)
            .await;
    }

    let status = device.get("/prekeys").expect_json().await;
    assert_eq!(
        status["oneTimePrekeyCount"],
        limits::MAX_STORED_ONE_TIME_PREKEYS
    );
    assert_eq!(
        claim_prekeys(&device, device.id).await["bundles"][0]["oneTimePrekey"]["id"],
        2
    );
}
