//! The subset of JSON Schema that every compatible server supports in strict mode.

use serde::Serialize;
use serde_with::{As, Map, Same};

#[derive(Serialize)]
#[serde(tag = "type", content = "json_schema", rename_all = "snake_case")]
pub enum ResponseFormat {
    JsonSchema {
        name: &'static str,
        strict: bool,
        schema: Schema,
    },
}

/// A model writes properties in the schema's order, which `serde_json::Value` would sort by name.
#[derive(Serialize)]
#[serde(
    tag = "type",
    rename_all = "lowercase",
    rename_all_fields = "camelCase"
)]
pub enum Schema {
    Boolean,
    Integer,
    String,
    #[serde(rename = "string")]
    Enum {
        r#enum: &'static [&'static str],
    },
    Array {
        items: Box<Schema>,
    },
    Object {
        #[serde(with = "As::<Map<Same, Same>>")]
        properties: Vec<(&'static str, Schema)>,
        required: Vec<&'static str>,
        additional_properties: bool,
    },
}

impl Schema {
    pub fn new_array(items: Self) -> Self {
        Self::Array {
            items: Box::new(items),
        }
    }

    /// Strict mode needs every property to be required, and no other to be allowed.
    pub fn new_object(properties: Vec<(&'static str, Self)>) -> Self {
        Self::Object {
            required: properties.iter().map(|(name, _)| *name).collect(),
            properties,
            additional_properties: false,
        }
    }
}
