type Schema = {
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
};
type Described = {
  security?: unknown[];
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
};
export type Operation = Described & { method: string; path: string };

/** Gives the id for one place in a request, such as `body.vehicleId`. Undefined leaves an optional place out. */
export type IdFor = (place: string, required: boolean) => string | undefined;

/** Valid values for the fields whose schema does not say enough. */
const EXAMPLES: Record<string, unknown> = {
  from: '2027-03-09T00:00:00Z',
  to: '2027-03-12T00:00:00Z',
  start: '2027-03-11T09:00:00Z',
  end: '2027-03-11T10:00:00Z',
  status: 'confirmed',
  password: 'another long password',
};

export function operationsOf(document: { paths: Record<string, Record<string, Described>> }): Operation[] {
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => ({
      ...described,
      method: method.toUpperCase(),
      path,
    })),
  );
}

/** The smallest request that the operation's schemas accept, with the ids that `idFor` gives and `q` to search for. */
export function requestFor(operation: Operation, idFor: IdFor, q: string): { url: string; body: unknown } {
  function sample(given: Schema, place: string, required: boolean): unknown {
    const schema = (given.anyOf ?? given.oneOf)?.[0] ?? given;
    const name = place.split('.').at(-1)!;
    // A create's own id names no other row: ids are unique only within a studio.
    if (place === 'body.id') return undefined;
    if (schema.format === 'uuid') return idFor(place, required);
    if (schema.type === 'array') {
      const item = sample(schema.items ?? {}, place, required);
      return item === undefined ? undefined : [item];
    }
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {})
        .map(([key, field]) => [
          key,
          sample(field, `${place}.${key}`, required && !!schema.required?.includes(key)),
        ])
        .filter(([, value]) => value !== undefined);
      return required || fields.length > 0 ? Object.fromEntries(fields) : undefined;
    }
    if (name === 'q') return q;
    if (!required) return undefined;
    if (schema.enum) return schema.enum.includes(EXAMPLES[name]) ? EXAMPLES[name] : schema.enum[0];
    if (schema.format === 'date') return String(EXAMPLES[name] ?? EXAMPLES.start).slice(0, 10);
    if (schema.format === 'date-time') return EXAMPLES[name] ?? EXAMPLES.start;
    if (schema.type === 'boolean') return true;
    if (schema.type === 'number' || schema.type === 'integer') return Math.max(schema.minimum ?? 0, 2);
    return name === 'email' ? `${crypto.randomUUID()}@example.com` : (EXAMPLES[name] ?? '12');
  }

  let { path } = operation;
  const query = new URLSearchParams();
  for (const { in: part, name, required = false, schema } of operation.parameters ?? []) {
    const value = sample(schema, `${part}.${name}`, required);
    if (part === 'path') path = path.replace(`{${name}}`, String(value));
    else if (value !== undefined) query.set(name, String(value));
  }
  const json = operation.requestBody?.content['application/json'];
  return { url: `${path}?${query}`, body: json && sample(json.schema, 'body', true) };
}
