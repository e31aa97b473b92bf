/** Markup that is safe to print. Build it with `html`; the constructor is for text that holds no user input. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  if (typeof value === 'number') return String(value);
  return value ? value.map(serializeValue).join('') : '';
}

/** Escapes every interpolated string, joins arrays, and omits `false`, `null` and `undefined`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.reduce((markup, literal, index) => markup + serializeValue(values[index - 1]) + literal));
}
