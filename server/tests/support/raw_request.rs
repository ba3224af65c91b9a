use serde_json::Value;
use tokio::{io::AsyncWriteExt, net::TcpStream};

use super::{TestApp, TestClient};

pub struct RawBody {
    pub content_type: &'static str,
    pub bytes: Vec<u8>,
}

impl From<Value> for RawBody {
    fn from(json: Value) -> Self {
        Self {
            content_type: "application/json",
            bytes: json.to_string().into_bytes(),
        }
    }
}

/// Dropping the stream resets the connection. The server cancels a handler on a reset, but not on
/// an orderly close.
pub async fn start_post_request(
    app: &TestApp,
    client: &TestClient,
    path: &str,
    body: Option<RawBody>,
) -> TcpStream {
    let address = app.base_url.trim_start_matches("http://");
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.set_zero_linger().unwrap();
    let token = client.token();
    let mut head =
        format!("POST {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n");
    if let Some(body) = &body {
        head += &format!("Content-Type: {}\r\n", body.content_type);
        head += &format!("Content-Length: {}\r\n", body.bytes.len());
    }
    let body_bytes = body.map(|body| body.bytes).unwrap_or_default();
    let request = [head.as_bytes(), b"\r\n", &body_bytes].concat();
    stream.write_all(&request).await.unwrap();
    stream
}
