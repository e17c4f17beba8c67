import type { Problem } from '@studio/core/contract/problem';
import { importCustomers, undoImport, type ENCODINGS, type ImportResult } from '@studio/core/imports/api';
import { countOf } from '@studio/core/wording';
import { useState } from 'react';
import { problemOf } from '../../api/failure';
import { toast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { pickDocument, type PickedDocument } from '../../infrastructure/documents';
import { submit } from '../../redux/writes';

export type Reading = { file: PickedDocument; encoding: (typeof ENCODINGS)[number]; columns?: string };

export type Import = {
  reading?: Reading;
  result?: ImportResult;
  problem?: Problem;
  busy: boolean;
  choose: () => void;
  preview: (reading: Reading) => void;
  commit: (reading: Reading) => void;
  undo: (id: string) => void;
};

const TIMEOUT_MS = 5 * 60_000;

export function useImport(): Import {
  const dispatch = useAppDispatch();
  const { busy, run } = useAction();
  const [state, setState] = useState<Pick<Import, 'reading' | 'result' | 'problem'>>({});

  async function send(reading: Reading, dryRun: boolean): Promise<void> {
    const { file, ...query } = reading;
    const form = new FormData();
    form.append('file', file.part);
    try {
      setState({
        reading,
        result: await dispatch(
          submit(
            importCustomers,
            { query: { ...query, dryRun: String(dryRun) } },
            { form, timeout: TIMEOUT_MS },
          ),
        ),
      });
    } catch (error) {
      setState({ reading, problem: problemOf(error) });
    }
  }

  return {
    ...state,
    busy,
    choose: () =>
      void pickDocument().then((file) => file && run(() => send({ file, encoding: 'utf-8' }, true))),
    preview: (reading) => run(() => send(reading, true)),
    commit: (reading) => run(() => send(reading, false)),
    undo: (id) =>
      run(async () => {
        const removed = await dispatch(submit(undoImport, { params: { id } }, { timeout: TIMEOUT_MS }));
        setState({});
        toast(
          `Removed ${countOf(removed.customers, 'customer')} and ${countOf(removed.vehicles, 'vehicle')}`,
        );
      }),
  };
}
