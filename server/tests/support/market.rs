use chrono::{Days, Utc};
use perfora_server::{
    exchange_rates::store_rates,
    providers::{ProviderError, market_source::Listing},
};
use rust_decimal::Decimal;

use super::{TestApp, wait_until};
use crate::fakes::{build_daily_rates, build_listings};

/// Each setter also clears the search cache, so that the next search reaches the fake.
impl TestApp {
    pub async fn set_market_listings(&self, listings: Vec<Listing>) {
        self.fakes.market_source.set_output(listings);
        self.clear_search_cache().await;
    }

    /// `median` is the price of a used copy in USD.
    pub async fn set_market_median(&self, median: Decimal) {
        self.set_market_listings(build_listings(&[median; 3])).await;
    }

    pub async fn set_market_error(&self, error: ProviderError) {
        self.fakes.market_source.set_error(error);
        self.clear_search_cache().await;
    }

    pub async fn clear_search_cache(&self) {
        self.execute_sql("DELETE FROM market_searches").await;
    }

    /// Runs `action` to completion while `request` waits for the marketplace.
    pub async fn run_during_search<Request: Future, Action: Future>(
        &self,
        request: Request,
        action: Action,
    ) -> (Request::Output, Action::Output) {
        let market_source = &self.fakes.market_source;
        let call_count = market_source.get_call_count();
        self.clear_search_cache().await;
        let pause = market_source.pause_responses().await;
        tokio::join!(request, async {
            wait_until(async || market_source.get_call_count() > call_count).await;
            let output = action.await;
            drop(pause);
            output
        })
    }

    /// Stores a publication dated `day_offset` days after the default rates.
    pub async fn publish_later_rates(&self, day_offset: u64, units_per_euro: &[(&str, Decimal)]) {
        let date = Utc::now().date_naive() + Days::new(day_offset);
        let mut connection = self.state.pool.get().await.unwrap();
        store_rates(&mut connection, &build_daily_rates(date, units_per_euro))
            .await
            .unwrap();
    }
}
