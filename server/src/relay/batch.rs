//! Changes to any number of mailboxes, committed in one round trip.

use std::collections::{BTreeMap, HashSet};

use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::events::RefusalCode;
use crate::limits;

/// Ordered by recipient first, which is the order in which mailboxes must be locked.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Pair {
    pub recipient_id: Uuid,
    pub sender_id: Uuid,
}

pub struct NewEnvelope {
    pub id: Uuid,
    pub ciphertext: Vec<u8>,
    idempotency_key: Uuid,
}

#[derive(Default)]
pub struct PairChanges {
    pub new_envelopes: Vec<NewEnvelope>,
    pub deleted_sequences: Vec<i64>,
}

pub struct PairResult {
    pub last_sequence: i64,
    /// Excludes refused envelopes and those that were already stored.
    pub inserted_count: i64,
    pub refused_ids: Vec<Uuid>,
    pub refusal: RefusalCode,
    pub created_at: DateTime<Utc>,
}

#[derive(Default)]
pub struct Batch {
    pub changes: BTreeMap<Pair, PairChanges>,
    idempotency_keys: HashSet<Uuid>,
}

impl Batch {
    pub fn add_envelope(&mut self, pair: Pair, id: Uuid, ciphertext: Vec<u8>) {
        let idempotency_key = derive_idempotency_key(pair, id);
        if self.idempotency_keys.insert(idempotency_key) {
            let changes = self.changes.entry(pair).or_default();
            changes.new_envelopes.push(NewEnvelope {
                id,
                ciphertext,
                idempotency_key,
            });
        }
    }

    pub fn add_deletion(&mut self, pair: Pair, sequence: i64) {
        let changes = self.changes.entry(pair).or_default();
        changes.deleted_sequences.push(sequence);
    }

    /// Returns one result for each entry of `changes`. Committing a batch again changes nothing.
    pub async fn commit(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<PairResult>> {
        let columns = self.build_columns();
        sqlx::query_as!(
            PairResult,
            r#"SELECT final_sequence AS "last_sequence!", inserted_count AS "inserted_count!",
                      refused_ids AS "refused_ids!", refusal AS "refusal!: RefusalCode", now() AS "created_at!"
               FROM unnest($1::uuid[], $2::uuid[], $3::int[], $4::int[], $5::int[], $6::int[])
                        AS pair (recipient, sender, first_deleted, last_deleted, first_new, last_new),
                    update_mailbox(recipient, sender, ($7::bigint[])[first_deleted:last_deleted],
                                   ($8::uuid[])[first_new:last_new], ($9::uuid[])[first_new:last_new],
                                   ($10::bytea[])[first_new:last_new], $11, $12, $13, $14)"#,
            &columns.recipient_ids,
            &columns.sender_ids,
            &columns.first_deleted_indexes,
            &columns.last_deleted_indexes,
            &columns.first_new_indexes,
            &columns.last_new_indexes,
            &columns.deleted_sequences,
            &columns.ids,
            &columns.idempotency_keys,
            columns.ciphertexts as _,
            limits::MAX_ENVELOPES_PER_PAIR,
            limits::MAX_BYTES_PER_PAIR,
            limits::MAX_BYTES_PER_MAILBOX,
            limits::RESERVED_BYTES_PER_SENDER,
        )
        .fetch_all(executor)
        .await
    }

    fn build_columns(&self) -> Columns<'_> {
        let mut columns = Columns::default();
        for (pair, changes) in &self.changes {
            columns.recipient_ids.push(pair.recipient_id);
            columns.sender_ids.push(pair.sender_id);
            columns.append_deletions(&changes.deleted_sequences);
            columns.append_envelopes(&changes.new_envelopes);
        }
        columns
    }
}

/// PostgreSQL has no ragged arrays, so each pair names its slices by inclusive, 1-based indexes.
#[derive(Default)]
struct Columns<'a> {
    recipient_ids: Vec<Uuid>,
    sender_ids: Vec<Uuid>,
    first_deleted_indexes: Vec<i32>,
    last_deleted_indexes: Vec<i32>,
    first_new_indexes: Vec<i32>,
    last_new_indexes: Vec<i32>,
    deleted_sequences: Vec<i64>,
    ids: Vec<Uuid>,
    idempotency_keys: Vec<Uuid>,
    ciphertexts: Vec<&'a [u8]>,
}

impl<'a> Columns<'a> {
    fn append_deletions(&mut self, sequences: &[i64]) {
        self.first_deleted_indexes
            .push(self.deleted_sequences.len() as i32 + 1);
        self.deleted_sequences.extend(sequences);
        self.last_deleted_indexes
            .push(self.deleted_sequences.len() as i32);
    }

    fn append_envelopes(&mut self, envelopes: &'a [NewEnvelope]) {
        self.first_new_indexes.push(self.ids.len() as i32 + 1);
        for envelope in envelopes {
            self.ids.push(envelope.id);
            self.idempotency_keys.push(envelope.idempotency_key);
            self.ciphertexts.push(&envelope.ciphertext);
        }
        self.last_new_indexes.push(self.ids.len() as i32);
    }
}

fn derive_idempotency_key(pair: Pair, envelope_id: Uuid) -> Uuid {
    let digest = Sha256::new()
        .chain_update(pair.recipient_id)
        .chain_update(pair.sender_id)
        .chain_update(envelope_id)
        .finalize();
    Uuid::from_slice(&digest[..16]).expect("a UUID has 16 bytes")
}
