import type { ReactNode } from 'react';
import type { Remote } from '../hooks/remote';
import { Chip } from './Chip';
import { Loading } from './Loading';
import { Notice } from './Notice';

export type LoadedProps<Data> = { remote: Remote<Data>; children: (data: Data) => ReactNode };

/** Shows a server read's data, or else its loading, offline or error state. */
export function Loaded<Data>({ remote: { data, problem, retry }, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  if (!problem) return <Loading />;
  const offline = problem.code === 'unreachable';
  return (
    <Notice
      tone={offline ? 'neutral' : 'danger'}
      text={offline ? 'Not loaded: this needs a connection.' : problem.message}
    >
      {problem.code !== 'not_found' && <Chip label="Try again" onPress={retry} />}
    </Notice>
  );
}
