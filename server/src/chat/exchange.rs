//! One question and its reply. Both are stored, and counted, only if the assistant answers.

use chrono::{TimeDelta, Utc};
use diesel::QueryResult;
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
    if let Some(exchange) = queries::find_exchange(&mut connection, thread.id, question.id).await? {
        return Ok(exchange);
    }
    let conversation = Conversation {
        stamp_context: load_stamp_context(&mut connection, user, &thread).await?,
        turns: load_turns(&mut connection, thread.id, question).await?,
    };
    let (subject, asked_at) = (user.id.to_string(), Utc::now());
    MESSAGES_PER_DAY
        .consume_use(
            &mut connection,
            &subject,
            asked_at,
            ErrorCode::ChatLimitReached,
        )
        .await?;
    drop(connection);

    let creation = create_exchange(state, &thread, question, &conversation).await;
    if let Ok(Some(exchange)) = creation {
        return Ok(exchange);
    }
    let mut connection = state.pool.get().await?;
    MESSAGES_PER_DAY
        .refund_use(&mut connection, &subject, asked_at)
        .await?;
    creation?;
    // A concurrent request with the same `question.id` has stored, and counted, the exchange.
    queries::find_exchange(&mut connection, thread.id, question.id)
        .await?
        .ok_or_else(|| {
            ApiError::invalid_request(format!("id {} belongs to another message", question.id))
        })
}

/// Returns `None` if `question.id` exists by the time that the assistant has replied.
async fn create_exchange(
    state: &AppState,
    thread: &ChatThread,
    question: &NewChatMessage,
    conversation: &Conversation,
) -> Result<Option<ChatExchange>, ApiError> {
    let reply = request_reply(state, conversation).await.map_err(|error| {
        ApiError::new(ErrorCode::AssistantUnavailable, "assistant did not reply").with_cause(error)
    })?;
    let mut connection = state.pool.get().await?;
    connection
        .transaction(async |connection| {
            queries::insert_exchange(connection, thread, question, &reply).await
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

async fn load_turns(
    connection: &mut Connection,
    thread_id: Uuid,
    question: &NewChatMessage,
) -> QueryResult<Vec<Turn>> {
    let messages = queries::load_latest_messages(connection, thread_id, MAX_TURN_COUNT - 1).await?;
    let earlier_turns = messages.into_iter().map(|message| Turn {
        role: message.role,
        text: message.text,
    });
    let new_turn = Turn {
        role: ChatRole::User,
        text: question.text.clone(),
    };
    Ok(earlier_turns.chain([new_turn]).collect())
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
