import { useEffect, useState, type ReactElement } from 'react';
import { Button } from './Button';
import { showQuestionsWith, type OpenQuestion } from './confirm';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

export function ConfirmHost(): ReactElement | null {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  useEffect(() => showQuestionsWith(setQuestion), []);
  if (!question) return null;

  const answer = (yes: boolean) => (): void => {
    setQuestion(null);
    question.answer(yes);
  };
  return (
    <Sheet open title={question.title} onClose={answer(false)}>
      {question.text ? <Txt>{question.text}</Txt> : null}
      <Button
        label={question.confirmLabel}
        kind={question.danger ? 'danger' : 'primary'}
        onPress={answer(true)}
      />
      <Button label={question.cancelLabel ?? 'Not now'} kind="secondary" onPress={answer(false)} />
    </Sheet>
  );
}
