mod deletion;
mod settings;
