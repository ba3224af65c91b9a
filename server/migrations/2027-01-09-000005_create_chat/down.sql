DROP TABLE chat_reports, chat_messages, chat_threads;
