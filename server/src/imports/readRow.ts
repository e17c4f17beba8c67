import { customerFields } from '@studio/core/customers/api';
import { contactChannel } from '@studio/core/customers/model';
import { readPhone } from '@studio/core/customers/phones';
import { labelOf, type ImportField } from '@studio/core/imports/columns';
import { vehicleFields } from '@studio/core/vehicles/api';
import { z } from 'zod';

export type ImportedRow = {
  reference?: string;
  customer: z.output<typeof customerFields>;
  vehicle?: z.output<typeof vehicleFields>;
};

const yesOrNo = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'tak', 'ja'],
  falsy: ['no', 'n', 'false', '0', 'nie', 'nein'],
  error: 'Use yes or no',
});
const VEHICLE_DETAILS = ['make', 'model', 'year', 'colour', 'vin', 'vehicleNotes'] as const;

/** Makes the reader of a row's cells. A value that cannot be read is reported and left out, never guessed. */
export function rowReader(
  columns: readonly (ImportField | null)[],
  country: string,
): (cells: string[], report: (message: string) => void) => ImportedRow | undefined {
  const phone = z
    .string()
    .transform((typed) => readPhone(typed, country))
    .pipe(z.string('Not a full phone number; a spreadsheet may have rounded it'));
  const person = customerFields.shape;
  const car = vehicleFields.shape;

  return (cells, report) => {
    const valuesOf = (field: ImportField): string[] => [
      ...new Set(cells.filter((cell, index) => cell && columns[index] === field)),
    ];
    function read<Value>(
      field: ImportField,
      schema: z.ZodType<Value>,
      values = valuesOf(field),
    ): Value | undefined {
      let kept: Value | undefined;
      for (const value of values) {
        const { data, error } = schema.safeParse(value);
        const cause =
          error?.issues[0]?.message ?? (kept !== undefined && kept !== data && 'Only the first one is kept');
        if (cause) report(`${labelOf(field)} “${value.slice(0, 60)}” was left out: ${cause}`);
        else kept = data;
      }
      return kept;
    }

    if (cells.slice(columns.length).some(Boolean))
      return void report(
        'Not imported: it has more cells than the header. Put quotes around values with a separator.',
      );
    const fullName = valuesOf('name')[0] ?? [...valuesOf('firstName'), ...valuesOf('lastName')].join(' ');
    const name = fullName && read('name', person.name, [fullName.replace(/\s+/g, ' ')]);
    if (!name || !/[\p{L}\p{N}]/u.test(name)) return void report('Not imported: it has no name');

    const customer = {
      name,
      phone: read('phone', phone),
      email: read('email', person.email),
      preferredChannel: read('preferredChannel', contactChannel),
      marketingConsent: read('marketingConsent', yesOrNo),
      notes: read('notes', person.notes),
    };
    const plate = read('plate', car.plate);
    if (!plate && VEHICLE_DETAILS.some((field) => valuesOf(field).length > 0))
      report('The vehicle was left out: it has no plate');
    const vehicle = plate
      ? {
          plate,
          make: read('make', car.make),
          model: read('model', car.model),
          year: read('year', car.year),
          colour: read('colour', car.colour),
          vin: read('vin', car.vin),
          notes: read('vehicleNotes', car.notes),
          archived: read('archived', yesOrNo),
        }
      : undefined;
    return { reference: valuesOf('reference')[0], customer, vehicle };
  };
}
