import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { StarterQuestion } from '@/constants/starter-questions';
import { useIsOnline } from '@/contexts/connectivity-context';

interface StarterQuestionsProps {
  questions: readonly StarterQuestion[];
  onSelect: (question: StarterQuestion) => void;
}

export function StarterQuestions({ questions, onSelect }: StarterQuestionsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ListGroup
      title="Try asking"
      footnote="The assistant is an AI. It gives estimates only, never a binding appraisal."
    >
      {questions.map((question) => (
        <ListRow
          key={question.id}
          icon={question.icon}
          title={question.text}
          trailing={null}
          disabled={!isOnline}
          onPress={() => onSelect(question)}
        />
      ))}
    </ListGroup>
  );
}
