import { compile, type HtmlToTextOptions } from 'html-to-text';

const TAG =
  /<\/?(p|br|div|span|a|b|i|u|em|strong|[ou]l|li|h[1-6]|img|table|font|su[bp]|script|style|iframe)\b[^<>]*>|<\/\w+>/i;
const ENTITY = /&#?\w{1,32};/;

const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'block' },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
};
const fromHtml = compile(OPTIONS);
const fromEscapedText = compile({ ...OPTIONS, preserveNewlines: true });

/** A source's text, which may be HTML, as plain text. Text without tags keeps its line breaks and its "<". */
export function plainText(source: string): string {
  let text = source.replace(/\r\n?/g, '\n');
  if (!TAG.test(text) && ENTITY.test(text)) text = fromEscapedText(text.replaceAll('<', '&lt;'));
  if (TAG.test(text)) text = fromHtml(text);
  return text
    .normalize()
    .replace(/[^\P{Cc}\n\t]|\p{Noncharacter_Code_Point}/gu, '')
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function plainLine(source: string): string {
  return plainText(source).replace(/\s+/g, ' ');
}
