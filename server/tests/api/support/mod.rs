mod app;
mod device;
mod http;
mod keys;
mod mail_sink;
mod socket;

use std::time::{Duration, Instant};

pub use app::{TOKEN_SECRET, TestApp};
pub use device::{TestDevice, generate_email};
pub use http::RequestExt;
pub use keys::{DeviceKeys, encode_base64};
pub use socket::{TestSocket, build_envelope};

const TIMEOUT: Duration = Duration::from_secs(60);
/// Fixed, because the kernel's automatic sizes differ between machines and can reach tens of MiB.
const SOCKET_BUFFER_BYTES: u32 = 256 * 1024;

/// Polls `condition` until it returns true.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let start = Instant::now();
    while !condition().await {
        assert!(
            start.elapsed() < TIMEOUT,
            "condition is false after {TIMEOUT:?}"
        );
        tokio::time::sleep(Duration::from_millis(10)).await;
    }
}

/// Advances tokio's clock, which the server's timeouts use.
pub async fn advance_clock(duration: Duration) {
    tokio::time::pause();
    tokio::time::advance(duration).await;
    tokio::time::resume();
}
