CREATE TABLE scans (
    id UUID PRIMARY KEY,
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    image_key UUID NOT NULL UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('uploading', 'identifying', 'identified', 'failed', 'saved')),
    error_code TEXT CHECK (error_code IN ('not_a_stamp', 'timeout', 'provider_error', 'interrupted')),
    status_changed_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    CHECK ((status = 'failed') = (error_code IS NOT NULL))
);

-- Reaches the few unsaved scans of a user without reading the saved ones.
CREATE INDEX scans_user_id_status_index ON scans (user_id, status);

CREATE TABLE identifications (
    scan_id UUID PRIMARY KEY REFERENCES scans ON DELETE CASCADE,
    candidates JSONB NOT NULL CHECK (jsonb_array_length(candidates) BETWEEN 1 AND 4),
    selected_index INTEGER NOT NULL DEFAULT 0,
    suggested_condition TEXT NOT NULL CHECK (suggested_condition IN ('mint', 'used', 'unknown')),
    CHECK (selected_index >= 0 AND selected_index < jsonb_array_length(candidates))
);
