DROP TABLE usage_counters, subscriptions, apple_nonces, magic_codes, sessions, users;
