/** Text that is already valid HTML. Everything else is escaped on its way into `html`. */
export type Markup = { markup: string };

type Content = string | number | Markup | null | undefined | false | Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
const SPECIAL_CHARACTERS = /[&<>"']/g;

function renderContent(content: Content): string {
  if (typeof content === 'string')
    return content.replace(SPECIAL_CHARACTERS, (character) => ENTITIES[character] ?? '');
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return Array.isArray(content) ? content.map(renderContent).join('') : content.markup;
}

/** A template tag that escapes every interpolated string. */
export function createMarkup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    markup: literals.reduce(
      (text, literal, index) => text + literal + renderContent(contents[index]),
      '',
    ),
  };
}
