use std::{sync::Mutex, time::Duration};

use perfora_server::providers::ProviderError;
use tokio::sync::{RwLock, RwLockWriteGuard};

type Handler<Input, Output> = Box<dyn Fn(&Input) -> Result<Output, ProviderError> + Send>;

/// Records the inputs of one provider method and returns a configurable result.
pub struct Stub<Input, Output> {
    handler: Mutex<Handler<Input, Output>>,
    delay: Mutex<Duration>,
    pause: RwLock<()>,
    calls: Mutex<Vec<Input>>,
}

impl<Input: Clone, Output: Clone + Send + 'static> Stub<Input, Output> {
    pub fn new(output: Output) -> Self {
        Self {
            handler: Mutex::new(Box::new(move |_| Ok(output.clone()))),
            delay: Mutex::default(),
            pause: RwLock::default(),
            calls: Mutex::default(),
        }
    }

    pub fn set_handler(
        &self,
        handler: impl Fn(&Input) -> Result<Output, ProviderError> + Send + 'static,
    ) {
        *self.handler.lock().unwrap() = Box::new(handler);
    }

    pub fn set_output(&self, output: Output) {
        self.set_handler(move |_| Ok(output.clone()));
    }

    pub fn set_error(&self, error: ProviderError) {
        self.set_handler(move |_| Err(error.clone()));
    }

    pub fn set_delay(&self, delay: Duration) {
        *self.delay.lock().unwrap() = delay;
    }

    /// Calls are recorded, but return only after the guard is dropped.
    pub async fn pause_responses(&self) -> RwLockWriteGuard<'_, ()> {
        self.pause.write().await
    }

    pub fn get_calls(&self) -> Vec<Input> {
        self.calls.lock().unwrap().clone()
    }

    pub fn get_call_count(&self) -> usize {
        self.calls.lock().unwrap().len()
    }

    pub async fn handle_call(&self, input: Input) -> Result<Output, ProviderError> {
        let result = self.handler.lock().unwrap()(&input);
        let delay = *self.delay.lock().unwrap();
        self.calls.lock().unwrap().push(input);
        tokio::time::sleep(delay).await;
        drop(self.pause.read().await);
        result
    }
}
