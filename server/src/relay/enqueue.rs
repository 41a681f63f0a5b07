//! The transaction that numbers, counts and inserts a batch of envelopes.

use std::collections::{HashMap, HashSet};

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::events::RefusalCode;
use crate::limits;

pub type Outcome = Result<(), RefusalCode>;

pub struct NewEnvelope {
    pub id: Uuid,
    pub sender_id: Uuid,
    pub recipient_id: Uuid,
    pub ciphertext: Vec<u8>,
}

struct Mailbox {
    is_revoked: bool,
    last_sequence: i64,
    stored_bytes: i64,
}

#[derive(Default)]
struct SenderQuota {
    envelope_count: i64,
    stored_bytes: i64,
}

/// What the database holds for the recipients of one batch.
struct LockedState {
    mailboxes: HashMap<Uuid, Mailbox>,
    /// Keyed by recipient and sender.
    quotas: HashMap<(Uuid, Uuid), SenderQuota>,
    /// Recipient, sender and envelope id.
    stored_keys: HashSet<(Uuid, Uuid, Uuid)>,
}

/// Returns one outcome for each envelope. An envelope that is already stored counts as stored.
pub async fn store_envelopes(
    pool: &PgPool,
    envelopes: &[NewEnvelope],
) -> sqlx::Result<Vec<Outcome>> {
    let mut transaction = pool.begin().await?;
    let mut state = lock_state(&mut transaction, envelopes).await?;
    let mut admitted = Vec::new();
    let outcomes = envelopes
        .iter()
        .map(|envelope| {
            admitted.extend(
                state
                    .admit_envelope(envelope)?
                    .map(|sequence| (sequence, envelope)),
            );
            Ok(())
        })
        .collect();
    insert_envelopes(&mut transaction, &admitted).await?;
    transaction.commit().await?;
    Ok(outcomes)
}

impl LockedState {
    /// Returns the envelope's sequence number, or `None` for a duplicate.
    fn admit_envelope(&mut self, envelope: &NewEnvelope) -> Result<Option<i64>, RefusalCode> {
        let mailbox = self
            .mailboxes
            .get_mut(&envelope.recipient_id)
            .ok_or(RefusalCode::UnknownRecipient)?;
        if mailbox.is_revoked {
            return Err(RefusalCode::RecipientRevoked);
        }
        let key = (envelope.recipient_id, envelope.sender_id, envelope.id);
        if self.stored_keys.contains(&key) {
            return Ok(None);
        }
        let size = envelope.ciphertext.len() as i64;
        let quota = self
            .quotas
            .entry((envelope.recipient_id, envelope.sender_id))
            .or_default();
        let is_pair_full = quota.envelope_count >= limits::MAX_ENVELOPES_PER_PAIR
            || quota.stored_bytes + size > limits::MAX_BYTES_PER_PAIR;
        let is_mailbox_full = mailbox.stored_bytes + size > limits::MAX_BYTES_PER_MAILBOX;
        if is_pair_full
            || (is_mailbox_full && quota.stored_bytes > limits::RESERVED_BYTES_PER_SENDER)
        {
            return Err(RefusalCode::MailboxFull);
        }
        self.stored_keys.insert(key);
        quota.envelope_count += 1;
        quota.stored_bytes += size;
        mailbox.stored_bytes += size;
        mailbox.last_sequence += 1;
        Ok(Some(mailbox.last_sequence))
    }
}

async fn lock_state(
    connection: &mut PgConnection,
    envelopes: &[NewEnvelope],
) -> sqlx::Result<LockedState> {
    let (recipient_ids, sender_ids, ids): (Vec<Uuid>, Vec<Uuid>, Vec<Uuid>) = envelopes
        .iter()
        .map(|envelope| (envelope.recipient_id, envelope.sender_id, envelope.id))
        .collect();
    // Locking in id order prevents deadlocks between nodes.
    let mailboxes = sqlx::query!(
        "SELECT * FROM mailboxes WHERE device_id = ANY($1) ORDER BY device_id FOR NO KEY UPDATE",
        &recipient_ids
    )
    .map(|row| {
        (
            row.device_id,
            Mailbox {
                is_revoked: row.is_revoked,
                last_sequence: row.last_sequence,
                stored_bytes: row.stored_bytes,
            },
        )
    })
    .fetch_all(&mut *connection)
    .await?;
    let quotas = sqlx::query!(
        "SELECT * FROM sender_quotas
         WHERE (recipient_id, sender_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))",
        &recipient_ids,
        &sender_ids,
    )
    .map(|row| {
        (
            (row.recipient_id, row.sender_id),
            SenderQuota {
                envelope_count: row.envelope_count,
                stored_bytes: row.stored_bytes,
            },
        )
    })
    .fetch_all(&mut *connection)
    .await?;
    let stored_keys = sqlx::query!(
        "SELECT recipient_id, sender_id, id FROM envelopes WHERE id = ANY($1)",
        &ids
    )
    .map(|row| (row.recipient_id, row.sender_id, row.id))
    .fetch_all(connection)
    .await?;
    Ok(LockedState {
        mailboxes: HashMap::from_iter(mailboxes),
        quotas: HashMap::from_iter(quotas),
        stored_keys: HashSet::from_iter(stored_keys),
    })
}

async fn insert_envelopes(
    connection: &mut PgConnection,
    rows: &[(i64, &NewEnvelope)],
) -> sqlx::Result<()> {
    let (sequences, recipient_ids, sender_ids, ids, ciphertexts): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = rows
        .iter()
        .map(|(sequence, row)| {
            (
                *sequence,
                row.recipient_id,
                row.sender_id,
                row.id,
                row.ciphertext.as_slice(),
            )
        })
        .collect();
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO envelopes (sequence, recipient_id, sender_id, id, ciphertext)
             SELECT * FROM unnest($1::bigint[], $2::uuid[], $3::uuid[], $4::uuid[], $5::bytea[])
             RETURNING recipient_id, sender_id, sequence, octet_length(ciphertext) AS size
         ), counted AS (
             INSERT INTO sender_quotas AS quota
             SELECT recipient_id, sender_id, count(*), sum(size) FROM inserted GROUP BY 1, 2
             ON CONFLICT (recipient_id, sender_id) DO UPDATE
             SET envelope_count = quota.envelope_count + excluded.envelope_count,
                 stored_bytes = quota.stored_bytes + excluded.stored_bytes
         )
         UPDATE mailboxes SET last_sequence = total.sequence, stored_bytes = stored_bytes + total.size
         FROM (SELECT recipient_id, max(sequence) AS sequence, sum(size) AS size FROM inserted GROUP BY 1) AS total
         WHERE device_id = total.recipient_id",
        &sequences,
        &recipient_ids,
        &sender_ids,
        &ids,
        ciphertexts as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
