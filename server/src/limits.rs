//! Every limit that the server enforces.

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::time::Duration;

use chrono::TimeDelta;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

// Requests
pub const MAX_JSON_BODY_BYTES: usize = 256 * 1024;
pub const MAX_DISPLAY_NAME_GRAPHEMES: usize = 40;
/// A grapheme can hold any number of combining marks. The longest emoji has 35 bytes.
pub const MAX_BYTES_PER_GRAPHEME: usize = 36;
/// One lookup or claim covers a full group.
pub const MAX_IDS_PER_REQUEST: usize = 256;
pub const DATABASE_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
/// Below the 30 s after which Kubernetes sends SIGKILL.
pub const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

// Jobs
/// Rows per transaction, which bounds how long a job holds its locks.
pub const JOB_BATCH_LENGTH: i64 = 1000;
/// Ends a batch whose database connection died silently, so the job's next run can start.
pub const JOB_BATCH_TIMEOUT: Duration = Duration::from_secs(300);

// Sign-in
pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const REGISTRATION_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const BEARER_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);
/// Shorter than the app's 15 s request timeout, so the user sees the real cause.
pub const SMTP_TIMEOUT: Duration = Duration::from_secs(10);
pub const MAX_ATTEMPTS_PER_CHALLENGE: i32 = 5;
pub const MAX_FAILURES_PER_EMAIL_PER_DAY: i64 = 10;
pub const MAX_CODES_PER_EMAIL_PER_HOUR: i64 = 5;
/// Generous, because a campus or a mobile carrier puts many people behind one address.
pub const CODES_PER_IP_PER_HOUR: NonZeroU32 = NonZeroU32::new(300).unwrap();

// Assistant
pub const MAX_QUESTION_GRAPHEMES: usize = 4000;
pub const MAX_QUESTION_IMAGE_BYTES: usize = 2 * 1024 * 1024;
pub const MAX_HISTORY_EXCHANGES: usize = 10;
/// Of the text of questions and answers.
pub const MAX_HISTORY_BYTES: usize = 64 * 1024;
/// Holds the largest image in base64, with the longest question and history.
pub const MAX_PROMPT_BODY_BYTES: usize = 4 * 1024 * 1024;
pub const MAX_ANSWER_TOKENS: u32 = 2048;
/// Bounds a model that ignores `max_tokens`.
pub const MAX_ANSWER_BYTES: usize = 32 * 1024;
pub const QUESTION_BURST: NonZeroU32 = NonZeroU32::new(20).unwrap();
pub const QUESTIONS_PER_HOUR: NonZeroU32 = NonZeroU32::new(60).unwrap();
/// Per node. Each open answer holds its prompt in memory.
pub const MAX_CONCURRENT_ANSWERS: usize = 64;
pub const MODEL_CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// A model sends nothing while it loads, or while a CPU encodes an image.
pub const MODEL_IDLE_TIMEOUT: Duration = Duration::from_secs(2 * 60);
pub const ANSWER_TIMEOUT: Duration = Duration::from_secs(10 * 60);
/// Below the idle timeouts of proxies and of the app.
pub const ANSWER_HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);

// Prekeys
pub const MAX_ONE_TIME_PREKEYS_PER_UPLOAD: usize = 100;
pub const MAX_STORED_ONE_TIME_PREKEYS: i64 = 200;
pub const PREKEY_CLAIMS_PER_PAIR_PER_HOUR: NonZeroU32 = NonZeroU32::new(10).unwrap();

// Relay
pub const MAX_ENVELOPE_BYTES: usize = 128 * 1024;
pub const MAX_WEBSOCKET_MESSAGE_BYTES: usize = 1024 * 1024;
/// Also applies to the ids of an acknowledgement.
pub const MAX_ENVELOPES_PER_FRAME: usize = 512;
pub const MAX_ENVELOPES_PER_PAIR: i64 = 20_000;
pub const MAX_BYTES_PER_PAIR: i64 = 64 * 1024 * 1024;
pub const MAX_BYTES_PER_MAILBOX: i64 = 1024 * 1024 * 1024;
/// A full mailbox still accepts senders that hold no more than this, so a flood cannot silence contacts.
pub const RESERVED_BYTES_PER_SENDER: i64 = 1024 * 1024;
pub const ENVELOPE_LIFETIME: TimeDelta = TimeDelta::days(30);
pub const ENVELOPE_BURST: NonZeroU32 = NonZeroU32::new(10_000).unwrap();
pub const ENVELOPES_PER_SECOND: NonZeroU32 = NonZeroU32::new(500).unwrap();
/// Envelopes that a connection may hold without acknowledging them.
pub const DELIVERY_WINDOW: usize = 512;
/// Applies separately to a connection's queued signals, its queued envelopes and a page of its backlog.
pub const CONNECTION_QUEUE_BYTES: usize = 256 * 1024;
/// Senders wait while this much is queued for one writer task.
pub const WRITER_QUEUE_BYTES: usize = 4 * 1024 * 1024;
/// Ends a commit on a database connection that has stopped answering.
pub const COMMIT_TIMEOUT: Duration = Duration::from_secs(15);
pub const FIRST_FRAME_TIMEOUT: Duration = Duration::from_secs(10);
/// Clients send a heartbeat every 25 s.
pub const IDLE_TIMEOUT: Duration = Duration::from_secs(75);
pub const SOCKET_WRITE_TIMEOUT: Duration = Duration::from_secs(30);
pub const SOCKET_CLOSE_TIMEOUT: Duration = Duration::from_secs(2);

// Posts
pub const MAX_POST_GRAPHEMES: usize = 2000;
/// The longest text, with the pointers to its images, padding and encryption.
pub const MAX_POST_CIPHERTEXT_BYTES: usize =
    MAX_POST_GRAPHEMES * MAX_BYTES_PER_GRAPHEME + 16 * 1024;
pub const MAX_POST_IMAGES: usize = 4;
pub const MAX_POST_IMAGE_BYTES: i32 = 8 * 1024 * 1024;
pub const POSTS_PER_ACCOUNT_PER_HOUR: NonZeroU32 = NonZeroU32::new(60).unwrap();
/// Also applies to the ids of a lookup.
pub const POST_PAGE_LENGTH: usize = 20;
pub const MAX_REACTION_CIPHERTEXT_BYTES: usize = 512;
/// Bounds a response. Every reaction to a private post is distinct, because it is ciphertext.
pub const MAX_DISTINCT_REACTIONS_PER_POST: i64 = 1000;

// Blobs
/// 100 MiB of plaintext in 400 chunks, each with a 24-byte nonce and a 16-byte tag.
pub const MAX_BLOB_BYTES: i32 = 100 * 1024 * 1024 + 400 * 40;
pub const BLOB_PART_BYTES: i32 = 4 * 1024 * 1024;
pub const BLOB_PART_TIMEOUT: Duration = Duration::from_secs(15 * 60);
pub const MAX_BLOB_BYTES_PER_ACCOUNT: i64 = 5 * 1024 * 1024 * 1024;
/// A smaller blob uses this much quota, which bounds an account's file count.
pub const MIN_CHARGED_BLOB_BYTES: i32 = 256 * 1024;
pub const BLOB_LIFETIME: TimeDelta = TimeDelta::days(30);
/// Counted from the last request of an incomplete upload.
pub const ABANDONED_UPLOAD_LIFETIME: TimeDelta = TimeDelta::days(1);

/// In-memory, so each node counts separately.
pub(crate) struct RateLimiters {
    pub codes_by_ip: DefaultKeyedRateLimiter<IpAddr>,
    pub posts_by_account: DefaultKeyedRateLimiter<Uuid>,
    pub questions_by_account: DefaultKeyedRateLimiter<Uuid>,
    /// Keyed by requesting account and target device.
    pub prekey_claims: DefaultKeyedRateLimiter<(Uuid, Uuid)>,
    /// Counts signals too.
    pub envelopes_by_device: DefaultKeyedRateLimiter<Uuid>,
}

impl Default for RateLimiters {
    fn default() -> Self {
        Self {
            codes_by_ip: RateLimiter::keyed(Quota::per_hour(CODES_PER_IP_PER_HOUR)),
            posts_by_account: RateLimiter::keyed(Quota::per_hour(POSTS_PER_ACCOUNT_PER_HOUR)),
            questions_by_account: RateLimiter::keyed(
                Quota::per_hour(QUESTIONS_PER_HOUR).allow_burst(QUESTION_BURST),
            ),
            prekey_claims: RateLimiter::keyed(Quota::per_hour(PREKEY_CLAIMS_PER_PAIR_PER_HOUR)),
            envelopes_by_device: RateLimiter::keyed(
                Quota::per_second(ENVELOPES_PER_SECOND).allow_burst(ENVELOPE_BURST),
            ),
        }
    }
}

/// Removes the keys whose quota is fully replenished. It touches no rows.
pub(crate) async fn prune_rate_limiters(state: &AppState) -> anyhow::Result<u64> {
    // No `..`, so a limiter that is not pruned is a compile error.
    let RateLimiters {
        codes_by_ip,
        posts_by_account,
        questions_by_account,
        prekey_claims,
        envelopes_by_device,
    } = &*state.rate_limiters;
    codes_by_ip.retain_recent();
    posts_by_account.retain_recent();
    questions_by_account.retain_recent();
    prekey_claims.retain_recent();
    envelopes_by_device.retain_recent();
    Ok(0)
}

pub(crate) fn require_max_items<T>(field: &str, items: &[T], max_count: usize) -> ApiResult<()> {
    if items.len() <= max_count {
        return Ok(());
    }
    Err(ApiError::InvalidRequest(format!(
        "{field} has {} items; the limit is {max_count}",
        items.len()
    )))
}
