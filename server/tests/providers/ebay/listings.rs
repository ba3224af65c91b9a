use rust_decimal::dec;

use super::*;

fn build_item() -> Value {
    json!({
        "itemId": "v1|1234567890|0",
        "title": "US 1893 2c Columbian stamp used ",
        "price": { "value": "4.25", "currency": "USD", "convertedFromCurrency": "CAD" },
        "image": { "imageUrl": "https://i.ebayimg.com/s-l225.jpg" },
        "thumbnailImages": [{ "imageUrl": "https://i.ebayimg.com/s-l1600.jpg" }],
        "itemWebUrl": "https://www.ebay.com/itm/1234567890",
        "buyingOptions": ["FIXED_PRICE", "BEST_OFFER"],
        "leafCategoryIds": ["675"],
    })
}

fn build_item_with(field: &str, value: Value) -> Value {
    let mut item = build_item();
    item[field] = value;
    item
}

fn build_item_without(field: &str) -> Value {
    let mut item = build_item();
    item.as_object_mut().unwrap().remove(field);
    item
}

async fn parse_items(items: &[Value]) -> Vec<Listing> {
    let body = json!({ "total": items.len(), "itemSummaries": items });
    search_with_responses([build_json_response(body)])
        .await
        .unwrap()
}

#[tokio::test]
async fn item_summary_becomes_a_listing() {
    let expected = Listing {
        external_id: "v1|1234567890|0".into(),
        title: "US 1893 2c Columbian stamp used".into(),
        price: dec!(4.25),
        currency: "USD".into(),
        image_url: Some("https://i.ebayimg.com/s-l225.jpg".into()),
        item_url: "https://www.ebay.com/itm/1234567890".into(),
        seller_key: None,
        category_ids: vec!["675".into()],
        has_variations: false,
    };

    assert_eq!(parse_items(&[build_item()]).await, [expected]);
}

#[tokio::test]
async fn absent_item_summaries_are_an_empty_result() {
    let result = search_with_responses([build_json_response(json!({ "total": 0 }))]).await;

    assert_eq!(result, Ok(Vec::new()));
}

#[tokio::test]
async fn warnings_do_not_fail_the_search() {
    let body = json!({ "itemSummaries": [build_item()], "warnings": [{ "errorId": 12009 }] });

    let result = search_with_responses([build_json_response(body)]).await;

    assert_eq!(result.unwrap().len(), 1);
}

#[tokio::test]
async fn item_without_a_required_field_is_skipped() {
    let mut items = ["itemId", "title", "price", "itemWebUrl"]
        .map(build_item_without)
        .to_vec();
    items.push(build_item());

    assert_eq!(parse_items(&items).await.len(), 1);
}

#[tokio::test]
async fn item_without_an_optional_field_is_kept() {
    let items = ["image", "buyingOptions", "leafCategoryIds"].map(build_item_without);

    assert_eq!(parse_items(&items).await.len(), 3);
}

#[tokio::test]
async fn item_with_an_invalid_price_is_skipped() {
    let items = ["0.00", "-1", "free", "9999999999999"]
        .map(|value| build_item_with("price", json!({ "value": value, "currency": "USD" })));

    assert_eq!(parse_items(&items).await, []);
}

#[tokio::test]
async fn item_without_a_currency_code_is_skipped() {
    let items = ["", "US $", "usd"]
        .map(|currency| build_item_with("price", json!({ "value": "1", "currency": currency })));

    assert_eq!(parse_items(&items).await, []);
}

#[tokio::test]
async fn item_that_postgresql_cannot_store_is_skipped() {
    let items = [
        build_item_with("itemId", json!("1".repeat(3000))),
        build_item_with("itemId", json!("v1|\0|0")),
        build_item_with("itemWebUrl", json!("https://www.ebay.com/\0")),
        build_item_with("image", json!({ "imageUrl": "\0" })),
        build_item_with("leafCategoryIds", json!(["\0"])),
    ];

    assert_eq!(parse_items(&items).await, []);
}

#[tokio::test]
async fn items_beyond_the_requested_page_size_are_ignored() {
    assert_eq!(parse_items(&vec![build_item(); 201]).await.len(), 200);
}

#[tokio::test]
async fn auction_without_buy_it_now_is_skipped() {
    let item = build_item_with("buyingOptions", json!(["AUCTION"]));

    assert_eq!(parse_items(&[item]).await, []);
}

#[tokio::test]
async fn item_group_is_reported_as_variations() {
    let item = build_item_with("itemGroupType", json!("SELLER_DEFINED_VARIATIONS"));

    assert!(parse_items(&[item]).await[0].has_variations);
}

#[tokio::test]
async fn seller_name_is_replaced_by_an_opaque_key() {
    let items = ["stampshop", "stampshop", "philately"]
        .map(|username| build_item_with("seller", json!({ "username": username })));

    let listings = parse_items(&items).await;

    assert_eq!(listings[0].seller_key, listings[1].seller_key);
    assert_ne!(listings[0].seller_key, listings[2].seller_key);
    assert!(!format!("{listings:?}").contains("stampshop"));
}
