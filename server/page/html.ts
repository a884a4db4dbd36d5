import escapeHtml from 'escape-html';

/** Markup that we wrote. Anything else that goes into a template is text, and is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | Content[];

function write(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(write).join('');
  return content === false ? '' : escapeHtml(String(content ?? ''));
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(parts.map((part, index) => part.replace(/\n\s+/g, '\n') + write(contents[index])).join(''));
