import type { ChatMessage, ChatThread } from '@/services/api/generated';

export function buildThread(overrides: Partial<ChatThread> = {}): ChatThread {
  return {
    id: 'thread-1',
    item_id: null,
    title: 'Where do I keep my albums?',
    created_at: new Date().toISOString(),
    updated_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'question-1',
    thread_id: 'thread-1',
    role: 'user',
    text: 'Where do I keep my albums?',
    is_reported: false,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildReply(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return buildQuestion({ id: 'reply-1', role: 'assistant', text: 'Keep them dry.', ...overrides });
}
