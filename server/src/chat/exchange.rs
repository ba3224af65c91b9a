//! One question and its reply. Both are stored, and counted, only if the assistant answers.

use chrono::{TimeDelta, Utc};
use diesel_async::AsyncConnection;
use serde_json::json;
use uuid::Uuid;

use super::{models::*, queries, reply_text::finalize_reply};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    items::{self, Item},
    providers::{
        ProviderError,
        assistant::{ChatRole, Conversation, MAX_TURN_COUNT, REPLY_TIMEOUT, Turn},
    },
    quota::Quota,
    state::AppState,
    users::User,
};

pub const MESSAGES_PER_DAY: Quota = Quota {
    name: "chat_messages",
    limit: 100,
    window: TimeDelta::days(1),
};

pub async fn answer_question(
    state: &AppState,
    user: &User,
    thread_id: Uuid,
    question: &NewChatMessage,
) -> Result<ChatExchange, ApiError> {
    let mut connection = state.pool.get().await?;
    let thread = queries::load_thread(&mut connection, user.id, thread_id).await?;
    let messages = queries::load_messages(&mut connection, thread.id).await?;
    let conversation = Conversation {
        stamp_context: load_stamp_context(&mut connection, user, &thread).await?,
        turns: build_turns(&messages, question),
    };
    if let Some(exchange) = find_exchange(messages, question.id) {
        return Ok(exchange);
    }

    let (subject, asked_at) = (user.id.to_string(), Utc::now());
    if !MESSAGES_PER_DAY
        .try_consume(&mut connection, &subject, asked_at)
        .await?
    {
        let message = format!(
            "limit of {} messages per UTC day is reached",
            MESSAGES_PER_DAY.limit
        );
        return Err(ApiError::new(ErrorCode::ChatLimitReached, message));
    }
    drop(connection);

    let exchange = create_exchange(state, &thread, question, &conversation).await;
    if exchange.is_err() {
        MESSAGES_PER_DAY
            .refund_use(&mut *state.pool.get().await?, &subject, asked_at)
            .await?;
    }
    exchange
}

async fn create_exchange(
    state: &AppState,
    thread: &ChatThread,
    question: &NewChatMessage,
    conversation: &Conversation,
) -> Result<ChatExchange, ApiError> {
    let reply = request_reply(state, conversation).await.map_err(|error| {
        ApiError::new(ErrorCode::AssistantUnavailable, "assistant did not reply").with_cause(error)
    })?;
    let mut connection = state.pool.get().await?;
    connection
        .transaction(async |connection| {
            queries::insert_exchange(connection, thread, question, &reply).await?;
            let messages = queries::load_messages(connection, thread.id).await?;
            find_exchange(messages, question.id).ok_or_else(|| {
                ApiError::invalid_request(format!("id {} belongs to another message", question.id))
            })
        })
        .await
}

async fn request_reply(
    state: &AppState,
    conversation: &Conversation,
) -> Result<String, ProviderError> {
    let reply = tokio::time::timeout(
        REPLY_TIMEOUT,
        state.providers.assistant.generate_reply(conversation),
    )
    .await
    .map_err(|_| ProviderError::Timeout)??;
    finalize_reply(&reply).ok_or_else(|| ProviderError::Failed("reply is empty".to_owned()))
}

fn find_exchange(messages: Vec<ChatMessage>, question_id: Uuid) -> Option<ChatExchange> {
    let mut messages = messages.into_iter();
    let question =
        messages.find(|message| message.id == question_id && message.role == ChatRole::User)?;
    Some(ChatExchange {
        question,
        reply: messages.next()?,
    })
}

fn build_turns(messages: &[ChatMessage], question: &NewChatMessage) -> Vec<Turn> {
    let first_index = messages.len().saturating_sub(MAX_TURN_COUNT - 1);
    messages[first_index..]
        .iter()
        .map(|message| Turn {
            role: message.role,
            text: message.text.clone(),
        })
        .chain([Turn {
            role: ChatRole::User,
            text: question.text.clone(),
        }])
        .collect()
}

async fn load_stamp_context(
    connection: &mut Connection,
    user: &User,
    thread: &ChatThread,
) -> Result<Option<serde_json::Value>, ApiError> {
    let Some(item_id) = thread.item_id else {
        return Ok(None);
    };
    let item = items::find_item(connection, user, item_id).await?;
    Ok(item.as_ref().map(describe_item))
}

/// Omits ids, which the model provider has no use for.
fn describe_item(item: &Item) -> serde_json::Value {
    let asking_prices = item
        .estimate
        .as_ref()
        .filter(|_| !item.is_value_outdated)
        .map(|estimate| {
            json!({
                "low": estimate.low,
                "median": estimate.median,
                "high": estimate.high,
                "currency": estimate.currency,
                "listing_count": estimate.listing_count,
                "date": estimate.fetched_at.date_naive(),
            })
        });
    json!({
        "title": item.title,
        "stamp": item.details,
        "condition": item.condition,
        "quantity": item.quantity,
        "notes": item.notes,
        "asking_prices_per_copy": asking_prices,
    })
}
