import { execFileSync } from 'node:child_process';
import { onPlan } from '@sentier/core/__tests__/plan';

const escaped = (text) =>
  String(text).replace(/[^\w:;.-]/gu, (char) => `%${char.codePointAt(0).toString(16)}%`);
const tagsOf = (tags) =>
  `T${Object.entries(tags)
    .filter(([, value]) => value !== undefined)
    .map((tag) => tag.map(escaped).join('='))}`;

/** A made-up extract, drawn on the plan. Corners in the same place are one node. */
export function createExtract() {
  const nodes = new Map();
  const [ways, relations] = [[], []];
  function node(corner, tags = {}) {
    const { lat, lng } = onPlan(corner);
    const key = corner.join();
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, text: `${tagsOf(tags)} x${lng} y${lat}` });
    return `n${nodes.get(key).id}`;
  }
  return {
    node,
    /** Gives the way as a member, such as "w3". */
    way(corners, tags = { highway: 'path' }) {
      const refs = corners.map((corner) => (typeof corner === 'string' ? corner : node(corner)));
      return `w${ways.push(`${tagsOf(tags)} N${refs}`)}`;
    },
    /** A member is "w3" or "w3@forward". */
    relation(tags, members) {
      const list = members.map((member) => (member.includes('@') ? member : `${member}@`));
      return `r${relations.push(`${tagsOf({ type: 'route', route: 'hiking', ...tags })} M${list}`)}`;
    },
    write(file, version = 1) {
      const lines = [
        ...[...nodes.values()].map(({ id, text }) => `n${id} v${version} ${text}`),
        ...ways.map((text, i) => `w${i + 1} v${version} ${text}`),
        ...relations.map((text, i) => `r${i + 1} v${version} ${text}`),
      ];
      execFileSync(
        'osmium',
        ['cat', '--input-format=opl', '--output-format=pbf', '--overwrite', '--output', file],
        { input: lines.join('\n') },
      );
      return file;
    },
  };
}
