DROP TABLE collection_snapshots, refreshes, item_tombstones, collection_items;
