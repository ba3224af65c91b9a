import { groupExchanges, splitDisclaimer } from '@/lib/chat';
import { buildQuestion, buildReply } from '@/test/builders/chat';

describe('groupExchanges', () => {
  const question = buildQuestion();
  const reply = buildReply();

  it('appends a pending question without a reply', () => {
    const pendingQuestion = { id: 'question-2', text: 'Why?' };

    expect(groupExchanges([question, reply], pendingQuestion)).toEqual([
      { question, reply },
      { question: pendingQuestion },
    ]);
  });

  it('does not repeat a pending question that is stored already', () => {
    expect(groupExchanges([question, reply], question)).toEqual([{ question, reply }]);
  });
});

describe('splitDisclaimer', () => {
  it('moves the appended disclaimer out of the Markdown', () => {
    expect(splitDisclaimer('About $48.\n\nValues are estimates only.')).toEqual({
      markdown: 'About $48.',
      disclaimer: 'Values are estimates only.',
    });
  });

  it('keeps a disclaimer that is part of a paragraph', () => {
    const text = 'About $48. Values are estimates only.';

    expect(splitDisclaimer(text).markdown).toBe(text);
  });
});
