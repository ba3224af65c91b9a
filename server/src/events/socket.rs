use std::time::Duration;

use actix_web::{
    HttpRequest, HttpResponse, get,
    web::{Data, Payload},
};
use actix_ws::{CloseCode, Closed, Message, MessageStream};
use tokio::{
    sync::broadcast::{Receiver, error::RecvError},
    time::{Instant, interval_at, timeout},
};

use super::Event;
use crate::{
    auth::authenticate_token,
    error::{ApiError, ErrorCode},
    state::AppState,
};

const TOKEN_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const CLIENT_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_FRAME_BYTES: usize = 4096;

/// Opens a WebSocket of `ServerEvent` messages.
///
/// The client's first message is its session token. The server acknowledges it with
/// `items_changed`, and closes with code 1008 if the session is invalid.
#[utoipa::path(tag = "events", security(()), responses((status = 101, description = "WebSocket")))]
#[get("/events")]
pub async fn open_event_socket(
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> Result<HttpResponse, ApiError> {
    let (response, sender, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::invalid_request(error.to_string()))?;
    let mut socket = EventSocket {
        state,
        sender,
        messages: messages.max_frame_size(MAX_FRAME_BYTES),
    };
    actix_web::rt::spawn(async move {
        let close_code = socket.serve_client().await?;
        socket.sender.close(Some(close_code.into())).await
    });
    Ok(response)
}

struct EventSocket {
    state: Data<AppState>,
    sender: actix_ws::Session,
    messages: MessageStream,
}

impl EventSocket {
    async fn serve_client(&mut self) -> Result<CloseCode, Closed> {
        let Ok(Some(Ok(Message::Text(token)))) = timeout(TOKEN_TIMEOUT, self.messages.recv()).await
        else {
            return Ok(CloseCode::Protocol);
        };
        let user_id = match authenticate_token(&self.state, &token).await {
            Ok(session) => session.user.id,
            Err(error) => return Ok(get_close_code(&error)),
        };
        let mut events = self.state.events.add_receiver(user_id);
        let result = self.forward_events(&mut events, &token).await;
        self.state.events.remove_receiver(user_id, events);
        result
    }

    async fn forward_events(
        &mut self,
        events: &mut Receiver<Event>,
        token: &str,
    ) -> Result<CloseCode, Closed> {
        // Covers the changes between the client's last sync and this subscription.
        self.send_event(Event::ItemsChanged).await?;
        let mut last_message_at = Instant::now();
        let mut heartbeat = interval_at(last_message_at + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        loop {
            tokio::select! {
                event = events.recv() => match event {
                    Ok(event) => self.send_event(event).await?,
                    Err(RecvError::Lagged(_)) => return Ok(CloseCode::Again),
                    Err(RecvError::Closed) => return Ok(CloseCode::Away),
                },
                message = self.messages.recv() => match message {
                    Some(Ok(Message::Close(_)) | Err(_)) | None => return Ok(CloseCode::Normal),
                    Some(Ok(Message::Ping(bytes))) => self.sender.pong(&bytes).await?,
                    Some(Ok(_)) => last_message_at = Instant::now(),
                },
                _ = heartbeat.tick() => {
                    if last_message_at.elapsed() > CLIENT_TIMEOUT {
                        return Ok(CloseCode::Away);
                    }
                    if let Err(error) = authenticate_token(&self.state, token).await {
                        return Ok(get_close_code(&error));
                    }
                    self.sender.ping(b"").await?;
                }
            }
        }
    }

    async fn send_event(&mut self, event: Event) -> Result<(), Closed> {
        self.sender.text(serde_json::json!(event).to_string()).await
    }
}

fn get_close_code(error: &ApiError) -> CloseCode {
    if error.code == ErrorCode::Unauthorized {
        CloseCode::Policy
    } else {
        CloseCode::Again
    }
}
