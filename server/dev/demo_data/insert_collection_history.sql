-- Derives one refresh and one snapshot from each distinct time of the estimates of user $1.
WITH estimates AS (
    SELECT estimate.item_id, estimate.created_at, estimate.price_change, estimate.rate_date,
           estimate.median * item.quantity AS item_value
    FROM value_estimates estimate
    JOIN collection_items item ON item.id = estimate.item_id
    WHERE item.user_id = $1
),
refresh_times AS (
    SELECT created_at, sum(price_change) AS price_change, max(rate_date) AS rate_date
    FROM estimates
    GROUP BY created_at
),
totals AS (
    SELECT refresh_times.*, total.*
    FROM refresh_times, LATERAL (
        SELECT sum(item_value) AS total_value, count(*) AS item_count
        FROM (
            SELECT DISTINCT ON (item_id) item_value
            FROM estimates
            WHERE estimates.created_at <= refresh_times.created_at
            ORDER BY item_id, estimates.created_at DESC
        ) latest_estimates
    ) total
),
inserted_refreshes AS (
    INSERT INTO refreshes (user_id, price_change, total_before, currency, rate_date, created_at)
    SELECT $1, price_change, total_value - price_change, 'USD', rate_date, created_at
    FROM totals
    WHERE price_change IS NOT NULL
)
INSERT INTO collection_snapshots (user_id, date, total_value, item_count, currency, rate_date, created_at)
SELECT $1, created_at::date, total_value, item_count, 'USD', rate_date, created_at
FROM totals
ON CONFLICT DO NOTHING
