CREATE TABLE chat_threads (
    id UUID PRIMARY KEY,
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    item_id UUID REFERENCES collection_items ON DELETE SET NULL,
    -- The start of the first question; null until the first reply is stored.
    title TEXT,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    updated_at TIMESTAMPTZ NOT NULL DEFAULT now()
);

CREATE INDEX chat_threads_user_id_updated_at_index ON chat_threads (user_id, updated_at);
CREATE INDEX chat_threads_item_id_index ON chat_threads (item_id);

CREATE TABLE chat_messages (
    id UUID PRIMARY KEY,
    thread_id UUID NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
    sequence_number BIGINT GENERATED ALWAYS AS IDENTITY,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
    is_reported BOOLEAN NOT NULL DEFAULT false,
    created_at TIMESTAMPTZ NOT NULL DEFAULT now()
);

CREATE INDEX chat_messages_thread_id_index ON chat_messages (thread_id, sequence_number);

-- A report keeps a copy of the reply, so that it can be reviewed after its thread is deleted.
CREATE TABLE chat_reports (
    message_id UUID PRIMARY KEY,
    user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
    message_text TEXT NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('inaccurate', 'offensive', 'other')),
    created_at TIMESTAMPTZ NOT NULL DEFAULT now()
);

CREATE INDEX chat_reports_user_id_index ON chat_reports (user_id);
