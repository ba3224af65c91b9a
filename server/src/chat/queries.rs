use chrono::Utc;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{models::*, reply_text::truncate_text};
use crate::{
    database::Connection,
    error::ApiError,
    providers::assistant::ChatRole,
    schema::{chat_messages, chat_reports, chat_threads},
};

const MAX_TITLE_LENGTH: usize = 120;

pub async fn load_threads(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<ChatThread>> {
    ChatThread::query()
        .filter(chat_threads::user_id.eq(user_id))
        .filter(chat_threads::title.is_not_null())
        .order(chat_threads::updated_at.desc())
        .load(connection)
        .await
}

pub async fn load_thread(
    connection: &mut Connection,
    user_id: Uuid,
    thread_id: Uuid,
) -> Result<ChatThread, ApiError> {
    ChatThread::query()
        .find(thread_id)
        .filter(chat_threads::user_id.eq(user_id))
        .first(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("thread", thread_id))
}

pub async fn insert_thread(
    connection: &mut Connection,
    user_id: Uuid,
    thread: &NewChatThread,
) -> QueryResult<()> {
    diesel::insert_into(chat_threads::table)
        .values((thread, chat_threads::user_id.eq(user_id)))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_thread(connection: &mut Connection, thread_id: Uuid) -> QueryResult<()> {
    diesel::delete(chat_threads::table.find(thread_id))
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the messages oldest first: each question is followed by its reply.
pub async fn load_messages(
    connection: &mut Connection,
    thread_id: Uuid,
) -> QueryResult<Vec<ChatMessage>> {
    ChatMessage::query()
        .filter(chat_messages::thread_id.eq(thread_id))
        .order(chat_messages::sequence_number)
        .load(connection)
        .await
}

/// Returns the last `max_count` messages, oldest first.
pub async fn load_latest_messages(
    connection: &mut Connection,
    thread_id: Uuid,
    max_count: usize,
) -> QueryResult<Vec<ChatMessage>> {
    let mut messages = ChatMessage::query()
        .filter(chat_messages::thread_id.eq(thread_id))
        .order(chat_messages::sequence_number.desc())
        .limit(max_count as i64)
        .load(connection)
        .await?;
    messages.reverse();
    Ok(messages)
}

pub async fn find_exchange(
    connection: &mut Connection,
    thread_id: Uuid,
    question_id: Uuid,
) -> QueryResult<Option<ChatExchange>> {
    let question: Option<(ChatMessage, i64)> = chat_messages::table
        .find(question_id)
        .filter(chat_messages::thread_id.eq(thread_id))
        .filter(chat_messages::role.eq(ChatRole::User))
        .select((ChatMessage::as_select(), chat_messages::sequence_number))
        .first(connection)
        .await
        .optional()?;
    let Some((question, sequence_number)) = question else {
        return Ok(None);
    };
    let reply = ChatMessage::query()
        .filter(chat_messages::thread_id.eq(thread_id))
        .filter(chat_messages::sequence_number.gt(sequence_number))
        .order(chat_messages::sequence_number)
        .first(connection)
        .await?;
    Ok(Some(ChatExchange { question, reply }))
}

/// Returns `None`, and stores no message, if `question.id` exists. Call it in a transaction.
pub async fn insert_exchange(
    connection: &mut Connection,
    thread: &ChatThread,
    question: &NewChatMessage,
    reply: &str,
) -> Result<Option<ChatExchange>, ApiError> {
    let title = thread
        .title
        .clone()
        .unwrap_or_else(|| truncate_text(&question.text, MAX_TITLE_LENGTH));
    // The row lock of this update keeps concurrent exchanges from interleaving.
    let thread_count = diesel::update(chat_threads::table.find(thread.id))
        .set((
            chat_threads::title.eq(title),
            chat_threads::updated_at.eq(Utc::now()),
        ))
        .execute(connection)
        .await?;
    if thread_count == 0 {
        return Err(ApiError::not_found("thread", thread.id));
    }
    let build_insert = |message_id: Uuid, role: ChatRole, text: &str| {
        diesel::insert_into(chat_messages::table)
            .values((
                chat_messages::id.eq(message_id),
                chat_messages::thread_id.eq(thread.id),
                chat_messages::role.eq(role),
                chat_messages::text.eq(text.to_owned()),
            ))
            .on_conflict_do_nothing()
            .returning(ChatMessage::as_returning())
    };
    let question = build_insert(question.id, ChatRole::User, &question.text)
        .get_result(connection)
        .await
        .optional()?;
    let Some(question) = question else {
        return Ok(None);
    };
    let reply = build_insert(Uuid::new_v4(), ChatRole::Assistant, reply)
        .get_result(connection)
        .await?;
    Ok(Some(ChatExchange { question, reply }))
}

/// Call it in a transaction.
pub async fn insert_report(
    connection: &mut Connection,
    user_id: Uuid,
    message_id: Uuid,
    reason: ReportReason,
) -> Result<(), ApiError> {
    let thread_ids = chat_threads::table
        .filter(chat_threads::user_id.eq(user_id))
        .select(chat_threads::id);
    let message_text: String = diesel::update(chat_messages::table.find(message_id))
        .filter(chat_messages::thread_id.eq_any(thread_ids))
        .filter(chat_messages::role.eq(ChatRole::Assistant))
        .set(chat_messages::is_reported.eq(true))
        .returning(chat_messages::text)
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("assistant message", message_id))?;
    diesel::insert_into(chat_reports::table)
        .values((
            chat_reports::message_id.eq(message_id),
            chat_reports::user_id.eq(user_id),
            chat_reports::message_text.eq(message_text),
            chat_reports::reason.eq(reason),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(())
}
