import type { ArticleBlock, ArticleSpan } from '@sentier/core/api/advice';
import { decodeHTML } from 'entities';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export type MarkdownBlock =
  Exclude<ArticleBlock, { type: 'image' }> | { type: 'image'; alt: string; href: string };

const SAFE_LINK = /^(https?|mailto|tel):/i;

const plain = (spans: ArticleSpan[]): string => spans.map(({ text }) => text).join('');

/** The text of inline tokens. Their images are added to `images`. */
function spansOf(
  tokens: Token[],
  images: MarkdownBlock[],
  style: Omit<ArticleSpan, 'text'> = {},
): ArticleSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): ArticleSpan[] => {
    switch (token.type) {
      case 'image':
        images.push({ type: 'image', alt: token.text, href: token.href });
        return [];
      case 'strong':
        return spansOf(token.tokens, images, { ...style, strong: true });
      case 'link':
        return spansOf(
          token.tokens,
          images,
          SAFE_LINK.test(token.href) ? { ...style, href: token.href } : style,
        );
      case 'br':
        return [{ text: '\n' }];
      case 'codespan':
        return [{ ...style, text: token.text }];
      default:
        if ('tokens' in token && token.tokens) return spansOf(token.tokens, images, style);
        return 'text' in token ? [{ ...style, text: decodeHTML(token.text.replace(/ ?\n/g, ' ')) }] : [];
    }
  });
}

function textBlock(type: 'heading' | 'paragraph', tokens: Token[]): MarkdownBlock[] {
  const images: MarkdownBlock[] = [];
  const spans = spansOf(tokens, images);
  return plain(spans).trim() ? [{ type, spans }, ...images] : images;
}

function listBlocks({ items, ordered, start }: Tokens.List): MarkdownBlock[] {
  return items.flatMap((item, i) => {
    const [first, ...rest] = blocksOf(item.tokens);
    const marker = ordered ? `${Number(start) + i}.` : '•';
    return first
      ? [first.type === 'paragraph' ? { type: 'item', marker, spans: first.spans } : first, ...rest]
      : [];
  });
}

function blocksOf(tokens: Token[]): MarkdownBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'heading':
      case 'paragraph':
        return textBlock(token.type, token.tokens);
      case 'text':
        return textBlock('paragraph', [token]);
      case 'list':
        return listBlocks(token);
      case 'blockquote':
        return blocksOf(token.tokens);
      case 'html':
        if (/^\s*<!--[^]*-->\s*$/.test(token.raw)) return [];
      // falls through
      case 'table':
      case 'code':
        throw new Error(`the app cannot show this ${token.type}: "${token.raw.trim().split('\n')[0]}"`);
      default:
        return [];
    }
  });
}

/** Markdown as blocks of plain text. Where `takeTitle` is set, a leading heading becomes the title. */
export function readMarkdown(
  markdown: string,
  takeTitle: boolean,
): { title?: string; blocks: MarkdownBlock[] } {
  const blocks = blocksOf(lexer(markdown));
  const first = blocks.find((block) => block.type !== 'image');
  if (!takeTitle || first?.type !== 'heading') return { blocks };
  return { title: plain(first.spans), blocks: blocks.filter((block) => block !== first) };
}
