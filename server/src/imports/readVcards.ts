import quotedPrintable from 'libqp';
import VCard from 'vcf';

/** Joins the soft line breaks of quoted-printable values, which vCard's own unfolding does not know. */
function joinSoftBreaks(card: string): string {
  return card.replace(/^.*QUOTED-PRINTABLE.*:(?:.*=\r\n)*/gim, (value) => value.replaceAll('=\r\n', ''));
}

function valuesOf(card: VCard, name: string): string[] {
  return [card.get(name) ?? []].flat().map((property) => {
    const { encoding = '', charset } = property as { encoding?: string; charset?: string };
    const value = (property.valueOf() as string | undefined) ?? '';
    return /quoted-printable/i.test(encoding)
      ? new TextDecoder(charset).decode(quotedPrintable.decode(value))
      : value;
  });
}

const unescape = (value: string): string =>
  value.replace(/\\([n,;:"\\])/gi, (_match, char: string) => (/n/i.test(char) ? '\n' : char));

/** The cards as a table with a header. Each card is one row, with a column for each of its phones and emails. */
export function readVcards(content: string): string[][] {
  const cards = content
    .replace(/\r*\n/g, '\r\n')
    .split(/^(?=BEGIN:VCARD)/im)
    .filter((card) => card.trim())
    .map((card) => new VCard().parse(joinSoftBreaks(card)));
  const slots = [0, 1, 2, 3, 4];
  const rows = cards.map((card) => {
    const [family, given] = valuesOf(card, 'n')[0]?.split(/(?<!\\);/) ?? [];
    const name = valuesOf(card, 'fn')[0]?.trim() || [given, family].join(' ');
    const spread = (values: string[]): string[] =>
      slots.map((slot) => values.slice(slot, slot === 4 ? undefined : slot + 1).join(', '));
    const phones = valuesOf(card, 'tel').map((phone) => phone.replace(/^tel:/i, ''));
    return [
      name,
      valuesOf(card, 'note').join('\n'),
      ...spread(phones),
      ...spread(valuesOf(card, 'email')),
    ].map(unescape);
  });
  return [['Name', 'Notes', ...slots.map(() => 'Phone'), ...slots.map(() => 'Email')], ...rows];
}
