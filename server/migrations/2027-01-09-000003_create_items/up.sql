CREATE TABLE collection_items (
    id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    scan_id UUID NOT NULL UNIQUE REFERENCES scans ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    country TEXT NOT NULL,
    year INTEGER CHECK (year >= 1840),
    denomination TEXT NOT NULL,
    colour TEXT,
    issue_name TEXT,
    catalogue_hint TEXT,
    search_query TEXT NOT NULL,
    condition TEXT NOT NULL CHECK (condition IN ('mint', 'used', 'damaged', 'unknown')),
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    notes TEXT NOT NULL CHECK (char_length(notes) <= 2000),
    image_key UUID NOT NULL,
    -- The next four columns copy the latest estimate, so that totals never read value_estimates.
    estimate_id UUID UNIQUE,
    unit_value NUMERIC CHECK (unit_value >= 0),
    currency TEXT NOT NULL,
    rate_date DATE,
    current_value NUMERIC GENERATED ALWAYS AS (unit_value * quantity) STORED,
    price_change_percent NUMERIC,
    is_value_outdated BOOLEAN NOT NULL DEFAULT false,
    last_priced_at TIMESTAMPTZ,
    last_attempted_at TIMESTAMPTZ,
    -- Time of the latest refresh that found too few listings.
    too_few_listings_at TIMESTAMPTZ,
    -- Time of the latest estimate without a price_change.
    price_baseline_at TIMESTAMPTZ,
    -- Start of the refresh that is pricing the item.
    claimed_at TIMESTAMPTZ,
    sync_version BIGINT NOT NULL,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    updated_at TIMESTAMPTZ NOT NULL,
    deleted_at TIMESTAMPTZ,
    deleted BOOLEAN NOT NULL GENERATED ALWAYS AS (deleted_at IS NOT NULL) STORED,
    CHECK ((unit_value IS NULL) = (last_priced_at IS NULL))
);

CREATE INDEX collection_items_sync_index ON collection_items (user_id, sync_version, id);
CREATE INDEX collection_items_deleted_at_index ON collection_items (deleted_at) WHERE deleted_at IS NOT NULL;

-- Replaces a purged item, so that a device that was offline still receives the delete.
CREATE TABLE item_tombstones (
    id UUID PRIMARY KEY,
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    sync_version BIGINT NOT NULL
);

CREATE INDEX item_tombstones_sync_index ON item_tombstones (user_id, sync_version, id);

-- One row per refresh that has any price_change. It outlives the purge of its items.
CREATE TABLE refreshes (
    id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    price_change NUMERIC NOT NULL,
    total_before NUMERIC NOT NULL,
    currency TEXT NOT NULL,
    rate_date DATE,
    created_at TIMESTAMPTZ NOT NULL
);

CREATE INDEX refreshes_user_id_created_at_index ON refreshes (user_id, created_at);

CREATE TABLE collection_snapshots (
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    date DATE NOT NULL,
    total_value NUMERIC NOT NULL CHECK (total_value >= 0),
    item_count INTEGER NOT NULL CHECK (item_count >= 0),
    currency TEXT NOT NULL,
    rate_date DATE,
    created_at TIMESTAMPTZ NOT NULL,
    PRIMARY KEY (user_id, date)
);
