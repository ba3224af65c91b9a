export const GENERAL_QUESTIONS = [
  { id: 'storage', icon: 'albums-outline', text: 'How should I store my stamps?' },
  { id: 'selling', icon: 'cash-outline', text: 'How do I sell an inherited collection?' },
  { id: 'buying', icon: 'search-outline', text: 'What should I check before buying?' },
  { id: 'history', icon: 'book-outline', text: 'What was the world’s first stamp?' },
] as const;

/** For a thread with an attached stamp. */
export const STAMP_QUESTIONS = [
  { id: 'history', icon: 'book-outline', text: 'What is the history of this stamp?' },
  { id: 'value', icon: 'pricetag-outline', text: 'What affects its value?' },
  { id: 'storage', icon: 'albums-outline', text: 'How should I store it?' },
  { id: 'selling', icon: 'cash-outline', text: 'Where could I sell it?' },
] as const;

export type StarterQuestion = (typeof GENERAL_QUESTIONS | typeof STAMP_QUESTIONS)[number];
