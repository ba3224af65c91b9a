use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use serde::{Deserialize, Serialize};
use tokio::sync::broadcast::{self, Receiver, Sender};
use utoipa::ToSchema;
use uuid::Uuid;

const CHANNEL_CAPACITY: usize = 64;

#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
#[schema(as = ServerEvent)]
pub enum Event {
    ItemsChanged,
    /// The account's settings or its subscription changed.
    AccountChanged,
}

/// Delivers events to the WebSockets of this process.
#[derive(Default)]
pub struct EventBus {
    senders_by_user: Mutex<HashMap<Uuid, Sender<Event>>>,
}

impl EventBus {
    /// Call after the transaction has committed.
    pub fn publish_event(&self, user_id: Uuid, event: Event) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            // Sending fails only if the last receiver has just been dropped.
            let _ = sender.send(event);
        }
    }

    pub fn disconnect_user(&self, user_id: Uuid) {
        self.lock_senders().remove(&user_id);
    }

    pub fn disconnect_all(&self) {
        self.lock_senders().clear();
    }

    pub(super) fn add_receiver(&self, user_id: Uuid) -> Receiver<Event> {
        self.lock_senders()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn remove_receiver(&self, user_id: Uuid, receiver: Receiver<Event>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders
            .get(&user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&user_id);
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Event>>> {
        self.senders_by_user
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
