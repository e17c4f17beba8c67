export type Question = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};
export type OpenQuestion = Question & { answer: (yes: boolean) => void };

let show: ((question: OpenQuestion) => void) | undefined;

export function showQuestionsWith(host: typeof show): void {
  show = host;
}

/** Asks in a sheet, the same on every platform. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => show?.({ ...question, answer }));
}
