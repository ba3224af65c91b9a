CREATE TABLE users (
    id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null for an Apple account without a verified email, and after deletion.
    email TEXT UNIQUE,
    apple_subject TEXT UNIQUE,
    apple_refresh_token TEXT,
    currency TEXT NOT NULL DEFAULT 'USD' CHECK (currency ~ '^[A-Z]{3}$'),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    time_zone TEXT NOT NULL DEFAULT 'UTC',
    ai_consent_at TIMESTAMPTZ,
    sync_version BIGINT NOT NULL DEFAULT 0,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    deleted_at TIMESTAMPTZ,
    CHECK (deleted_at IS NULL OR (email IS NULL AND apple_subject IS NULL))
);

CREATE INDEX users_deleted_at_index ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
    id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    last_used_at TIMESTAMPTZ NOT NULL DEFAULT now()
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE magic_codes (
    email TEXT PRIMARY KEY,
    code_hash TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0 CHECK (attempt_count >= 0),
    expires_at TIMESTAMPTZ NOT NULL
);

CREATE TABLE apple_nonces (
    nonce TEXT PRIMARY KEY,
    expires_at TIMESTAMPTZ NOT NULL
);

CREATE TABLE subscriptions (
    user_id UUID PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    plan TEXT NOT NULL CHECK (plan IN ('weekly', 'monthly', 'annual')),
    status TEXT NOT NULL CHECK (status IN ('active', 'trialing', 'past_due', 'canceled', 'expired')),
    current_period_end TIMESTAMPTZ NOT NULL,
    provider_customer_id TEXT NOT NULL
);

CREATE TABLE usage_counters (
    name TEXT NOT NULL,
    -- A user id, a hashed address, or '' for a limit on the whole service.
    subject TEXT NOT NULL,
    window_start TIMESTAMPTZ NOT NULL,
    usage_count INTEGER NOT NULL CHECK (usage_count >= 0),
    PRIMARY KEY (name, subject, window_start)
);
