import type { Generated } from 'kysely';

export type ImportTables = {
  importedRecords: {
    studioId: Generated<string>;
    importId: string;
    recordId: string;
    version: Generated<number>;
  };
};
