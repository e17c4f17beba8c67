import { ENCODINGS, exportCustomers, exportHistory } from '@studio/core/imports/api';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { saveCsv } from '../../infrastructure/documents';
import { ask } from '../../redux/writes';
import { ColumnList } from './ColumnList';
import { ImportOutcome } from './ImportOutcome';
import { useImport } from './useImport';

const ENCODING_OPTIONS = ENCODINGS.map((value) => ({ value, label: value }));
const EXPORTS = [
  { title: 'Customers and vehicles', endpoint: exportCustomers, name: 'customers.csv' },
  { title: 'Service history', endpoint: exportHistory, name: 'service-history.csv' },
];

export function ImportExportPage(): ReactElement {
  const dispatch = useAppDispatch();
  const exporting = useAction();
  const { reading, result, problem, busy, choose, preview, commit, undo } = useImport();
  const importId = result?.id;

  // Reading the answer as text drops the byte-order mark that Excel needs.
  const download = ({ endpoint, name }: (typeof EXPORTS)[number]): void =>
    exporting.run(async () =>
      saveCsv(name, (await dispatch(ask(endpoint, {}, { timeout: 120_000 }))).replace(/^\uFEFF?/, '\uFEFF')),
    );

  return (
    <Screen
      title="Import and export"
      footer={
        reading &&
        result &&
        !importId && (
          <Button
            label="Import"
            busy={busy}
            disabled={result.created + result.vehicles === 0}
            onPress={() => commit(reading)}
          />
        )
      }
    >
      <ListRow
        icon={DocumentUpload}
        title={reading?.file.name ?? 'Choose a file'}
        detail="CSV, XLSX or vCard, up to 10 MB. Nothing that exists is overwritten."
        onPress={choose}
      />
      {busy && <Loading />}
      {problem && <Notice tone="danger" text={problem.message} />}
      {importId && (
        <Notice
          tone="success"
          title="Imported"
          text="Undo removes the records that nobody has used or edited since."
        >
          <Chip label="Undo import" onPress={() => undo(importId)} />
        </Notice>
      )}
      {reading && !importId && (
        <Choice
          label="Text encoding"
          options={ENCODING_OPTIONS}
          value={reading.encoding}
          onChange={(encoding) => preview({ file: reading.file, encoding })}
        />
      )}
      {result && <ImportOutcome result={result} />}
      {reading && result && !importId && (
        <ColumnList columns={result.columns} onChange={(columns) => preview({ ...reading, columns })} />
      )}
      <Section title="Export as CSV">
        <Group>
          {EXPORTS.map((choice) => (
            <ListRow
              key={choice.name}
              icon={DocumentDownload}
              title={choice.title}
              onPress={() => download(choice)}
            />
          ))}
        </Group>
        {exporting.busy && <Loading />}
      </Section>
    </Screen>
  );
}
