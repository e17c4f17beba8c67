import { useRef, useState } from 'react';
import { problemOf } from '../api/failure';
import { toast } from '../components/toast';

export type Action = { busy: boolean; run: (work: () => Promise<unknown>) => void };

/** For a button that does something slow: ignores a second tap meanwhile, and shows a failure as a toast. */
export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    setBusy((running.current = true));
    try {
      await work();
    } catch (error) {
      toast(problemOf(error).message, { tone: 'danger' });
    } finally {
      setBusy((running.current = false));
    }
  }

  return { busy, run: (work) => void run(work) };
}
