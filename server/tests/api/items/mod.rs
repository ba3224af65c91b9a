mod deletion;
mod editing;
mod limit;
mod outdated_values;
mod saving;
mod sync;
