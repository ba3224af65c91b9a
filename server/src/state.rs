//! Dependencies shared by all handlers and jobs.

use crate::{
    config::Config, database::Pool, events::EventBus, image_store::ImageStore,
    providers::Providers, valuation::SearchLocks,
};

pub struct AppState {
    pub config: Config,
    pub pool: Pool,
    pub providers: Providers,
    pub image_store: ImageStore,
    pub events: EventBus,
    pub search_locks: SearchLocks,
}
