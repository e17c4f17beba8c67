/** Markup that is safe to send or print. Only `html` makes it. */
export type Html = { readonly markup: string };

type Piece = Html | string | number | false | null | undefined | readonly Piece[];

function render(piece: Piece): string {
  if (piece === false || piece === null || piece === undefined) return '';
  if (typeof piece !== 'object')
    return String(piece).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
  return 'markup' in piece ? piece.markup : piece.map(render).join('');
}

/** A template in which every inserted value stays text, unless it came from `html` itself. */
export function html(strings: TemplateStringsArray, ...pieces: Piece[]): Html {
  return { markup: strings.reduce((markup, part, index) => markup + render(pieces[index - 1]) + part) };
}
