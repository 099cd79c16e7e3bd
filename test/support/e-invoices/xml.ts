type Attributes = Record<string, string>;

const escaped = (text: string) => text.replace(/[<>&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Writes elements with one prefix. A text is escaped, a list holds children, and an empty element is left out. */
export const elementsOf =
  (prefix: string) =>
  (name: string, content: string | string[] = '', attributes: Attributes = {}): string => {
    const inner = typeof content === 'string' ? escaped(content) : content.filter(Boolean).join('\n');
    const listed = Object.entries(attributes).map(([key, value]) => ` ${key}="${escaped(value)}"`);
    return inner && `<${prefix}${name}${listed.join('')}>${inner}</${prefix}${name}>`;
  };

export const xmlFile = (root: string) => Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`);
