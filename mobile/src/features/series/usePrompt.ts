import { useState } from 'react';

interface Prompt<Question, Answer> {
  isOpen: boolean;
  /** The latest question. It outlives the answer, so that a closing sheet keeps its content. */
  question: Question | undefined;
  ask: (question: Question) => Promise<Answer>;
  /** Resolves the pending `ask`. Only the first answer counts. */
  answer: (answer: Answer) => void;
}

/** Lets an async flow await the user's answer from a declarative sheet. */
export function usePrompt<Question, Answer>(): Prompt<Question, Answer> {
  const [request, setRequest] = useState<{
    question: Question;
    resolve: (answer: Answer) => void;
  }>();
  const [isOpen, setIsOpen] = useState(false);

  return {
    isOpen,
    question: request?.question,
    ask: (question) =>
      new Promise((resolve) => {
        setRequest({ question, resolve });
        setIsOpen(true);
      }),
    answer: (answer) => {
      request?.resolve(answer);
      setIsOpen(false);
    },
  };
}
