// @generated automatically by Diesel CLI.

diesel::table! {
    apple_nonces (nonce) {
        nonce -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    chat_messages (id) {
        id -> Uuid,
        thread_id -> Uuid,
        sequence_number -> Int8,
        role -> Text,
        text -> Text,
        is_reported -> Bool,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_reports (message_id) {
        message_id -> Uuid,
        user_id -> Uuid,
        message_text -> Text,
        reason -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_threads (id) {
        id -> Uuid,
        user_id -> Uuid,
        item_id -> Nullable<Uuid>,
        title -> Nullable<Text>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    collection_items (id) {
        id -> Uuid,
        user_id -> Uuid,
        scan_id -> Uuid,
        title -> Text,
        country -> Text,
        year -> Nullable<Int4>,
        denomination -> Text,
        colour -> Nullable<Text>,
        issue_name -> Nullable<Text>,
        catalogue_hint -> Nullable<Text>,
        search_query -> Text,
        condition -> Text,
        quantity -> Int4,
        notes -> Text,
        image_key -> Uuid,
        estimate_id -> Nullable<Uuid>,
        unit_value -> Nullable<Numeric>,
        currency -> Text,
        rate_date -> Nullable<Date>,
        current_value -> Nullable<Numeric>,
        price_change_percent -> Nullable<Numeric>,
        is_value_outdated -> Bool,
        last_priced_at -> Nullable<Timestamptz>,
        last_attempted_at -> Nullable<Timestamptz>,
        too_few_listings_at -> Nullable<Timestamptz>,
        price_baseline_at -> Nullable<Timestamptz>,
        claimed_at -> Nullable<Timestamptz>,
        sync_version -> Int8,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
        deleted -> Bool,
    }
}

diesel::table! {
    collection_snapshots (user_id, date) {
        user_id -> Uuid,
        date -> Date,
        total_value -> Numeric,
        item_count -> Int4,
        currency -> Text,
        rate_date -> Nullable<Date>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    exchange_rates (rate_date, currency) {
        rate_date -> Date,
        currency -> Text,
        rate -> Numeric,
    }
}

diesel::table! {
    identifications (scan_id) {
        scan_id -> Uuid,
        candidates -> Jsonb,
        selected_index -> Int4,
        suggested_condition -> Text,
    }
}

diesel::table! {
    item_tombstones (id) {
        id -> Uuid,
        user_id -> Uuid,
        sync_version -> Int8,
    }
}

diesel::table! {
    magic_codes (email) {
        email -> Text,
        code_hash -> Text,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    market_searches (normalized_query) {
        normalized_query -> Text,
        listings -> Jsonb,
        fetched_at -> Timestamptz,
    }
}

diesel::table! {
    refreshes (id) {
        id -> Uuid,
        user_id -> Uuid,
        price_change -> Numeric,
        total_before -> Numeric,
        currency -> Text,
        rate_date -> Nullable<Date>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    scans (id) {
        id -> Uuid,
        user_id -> Uuid,
        image_key -> Uuid,
        status -> Text,
        error_code -> Nullable<Text>,
        status_changed_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        created_at -> Timestamptz,
        last_used_at -> Timestamptz,
    }
}

diesel::table! {
    similar_listings (scan_id, external_id) {
        scan_id -> Uuid,
        external_id -> Text,
        title -> Text,
        price -> Numeric,
        currency -> Text,
        image_url -> Nullable<Text>,
        item_url -> Text,
        seller_key -> Nullable<Text>,
        condition -> Text,
        exclusion_reason -> Nullable<Text>,
    }
}

diesel::table! {
    subscriptions (user_id) {
        user_id -> Uuid,
        plan -> Text,
        status -> Text,
        current_period_end -> Timestamptz,
        provider_customer_id -> Text,
    }
}

diesel::table! {
    usage_counters (name, subject, window_start) {
        name -> Text,
        subject -> Text,
        window_start -> Timestamptz,
        usage_count -> Int4,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Nullable<Text>,
        apple_subject -> Nullable<Text>,
        apple_refresh_token -> Nullable<Text>,
        currency -> Text,
        theme -> Text,
        time_zone -> Text,
        ai_consent_at -> Nullable<Timestamptz>,
        sync_version -> Int8,
        created_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    valuations (scan_id) {
        scan_id -> Uuid,
        search_query -> Text,
        market_status -> Text,
        suggested_catalogue_hint -> Nullable<Text>,
        rate_date -> Nullable<Date>,
        fetched_at -> Timestamptz,
        priced_at -> Timestamptz,
    }
}

diesel::table! {
    value_estimates (id) {
        id -> Uuid,
        scan_id -> Uuid,
        item_id -> Nullable<Uuid>,
        condition -> Text,
        low -> Numeric,
        median -> Numeric,
        high -> Numeric,
        average -> Numeric,
        listing_count -> Int4,
        currency -> Text,
        rate_date -> Nullable<Date>,
        is_condition_fallback -> Bool,
        price_change -> Nullable<Numeric>,
        fetched_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(chat_messages -> chat_threads (thread_id));
diesel::joinable!(chat_reports -> users (user_id));
diesel::joinable!(chat_threads -> collection_items (item_id));
diesel::joinable!(chat_threads -> users (user_id));
diesel::joinable!(collection_items -> scans (scan_id));
diesel::joinable!(collection_items -> users (user_id));
diesel::joinable!(collection_snapshots -> users (user_id));
diesel::joinable!(identifications -> scans (scan_id));
diesel::joinable!(item_tombstones -> users (user_id));
diesel::joinable!(refreshes -> users (user_id));
diesel::joinable!(scans -> users (user_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(similar_listings -> valuations (scan_id));
diesel::joinable!(subscriptions -> users (user_id));
diesel::joinable!(valuations -> scans (scan_id));
diesel::joinable!(value_estimates -> scans (scan_id));

diesel::allow_tables_to_appear_in_same_query!(
    apple_nonces,
    chat_messages,
    chat_reports,
    chat_threads,
    collection_items,
    collection_snapshots,
    exchange_rates,
    identifications,
    item_tombstones,
    magic_codes,
    market_searches,
    refreshes,
    scans,
    sessions,
    similar_listings,
    subscriptions,
    usage_counters,
    users,
    valuations,
    value_estimates,
);
