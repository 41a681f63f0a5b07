mod connection;
mod delivery;
mod faults;
mod quotas;
mod retention;
mod signals;

use lanyard_server::limits::MAX_ENVELOPE_BYTES;
use serde_json::Value;
use uuid::Uuid;

use crate::support::{TestSocket, build_envelope};

/// Each has one byte of ciphertext.
fn build_envelopes(recipient_id: Uuid, count: usize) -> Vec<Value> {
    (0..count)
        .map(|_| build_envelope(recipient_id, "x"))
        .collect()
}

fn list_ids(envelopes: &[Value]) -> Vec<&Value> {
    envelopes.iter().map(|envelope| &envelope["id"]).collect()
}

/// Sends more than the kernel buffers for a socket whose client does not read.
async fn overflow_socket_buffers(sender: &mut TestSocket, recipient_id: Uuid) -> Vec<Value> {
    let envelopes: Vec<_> = (0..48)
        .map(|_| build_envelope(recipient_id, vec![0; MAX_ENVELOPE_BYTES]))
        .collect();
    for frame in envelopes.chunks(4) {
        assert_eq!(sender.send_envelopes(frame).await, ["stored"; 4]);
    }
    envelopes
}
