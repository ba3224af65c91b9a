import { fireEvent, screen } from '@testing-library/react-native';

import { NewThreadScreen } from '@/screens/new-thread-screen';
import { ThreadScreen } from '@/screens/thread-screen';
import { apiMock } from '@/test/api-mock';
import { buildQuestion, buildReply, buildThread } from '@/test/builders/chat';
import { pressButton } from '@/test/press-button';
import { renderWithCollection } from '@/test/render-collection';

export const MESSAGES_URL = '/chat/threads/thread-1/messages';
export const NEW_REPLY_TEXT = 'Use stamp tongs.';

/** Answers every question with `NEW_REPLY_TEXT`, unless the test has already mocked the route. */
function mockAssistant() {
  apiMock.onPost(/\/messages$/).reply(({ data }) => {
    const question = buildQuestion(JSON.parse(data));
    return [
      200,
      { question, reply: buildReply({ id: `reply-${question.id}`, text: NEW_REPLY_TEXT }) },
    ];
  });
}

/** Renders a stored thread with one exchange. */
export function renderThread({ thread = buildThread(), reply = buildReply(), ...options } = {}) {
  mockAssistant();
  apiMock.onGet('/chat/threads').reply(200, [thread]);
  apiMock.onGet(/\/messages$/).reply(200, [buildQuestion(), reply]);
  return renderWithCollection(<ThreadScreen />, {
    route: 'threads/[threadId]',
    url: `/threads/${thread.id}`,
    ...options,
  });
}

export function renderNewThread({ query = '', ...options } = {}) {
  mockAssistant();
  apiMock.onPost('/chat/threads').reply(({ data }) => [200, buildThread(JSON.parse(data))]);
  return renderWithCollection(<NewThreadScreen />, {
    route: 'threads/new',
    url: `/threads/new${query}`,
    ...options,
  });
}

export async function typeQuestion(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Your question'), text);
}

export async function sendQuestion(text = 'How do I handle them?') {
  await typeQuestion(text);
  await pressButton('Send');
}
