import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { packageFile } from '../../packageFile';
import { folderWith, layersOf, readMbtiles } from './fixtures';

const hasTools = ['tilemaker', 'osmium'].every((program) => !spawnSync(program, ['--help']).error);
const PROFILE = packageFile('server/content/tilemaker/profile.lua');

/** Calls the profile as tilemaker 3 does, with global functions and no argument, whichever version runs it. */
const AS_TILEMAKER_3 = `
  dofile(${JSON.stringify(PROFILE)})
  local current
  for _, name in ipairs({ "Find", "Holds", "IsClosed", "Area", "Layer", "LayerAsCentroid", "Attribute", "AttributeNumeric", "MinZoom" }) do
    _G[name] = _G[name] or function(...) return current[name](current, ...) end
  end
  for _, name in ipairs({ "node_function", "way_function" }) do
    local original = _G[name]
    _G[name] = function(object) current = object; original() end
  end`;

const NODES = [
  'natural=spring',
  'natural=spring,drinking_water=yes',
  'amenity=drinking_water,drinking_water=no',
  'amenity=fountain',
  'amenity=shelter,shelter_type=public_transport',
  'amenity=parking,access=private',
  'amenity=parking',
  'tourism=information,information=guidepost',
  'tourism=wilderness_hut',
];
const WAYS = [
  'highway=footway,sac_scale=alpine_hiking',
  'highway=steps,name=Via%20%Ferrata%20%du%20%Roc',
  'highway=track,access=private',
  'highway=path,access=no,foot=yes',
  'natural=cliff',
];

function build(profileIn) {
  const folder = folderWith();
  const [text, extract, output] = ['a.opl', 'a.osm.pbf', 'a.mbtiles'].map((name) => path.join(folder, name));
  const at = (i, lat) => `x${(6.001 + i / 2000).toFixed(4)} y${lat}`;
  const lines = [
    ...NODES.map((tags, i) => `n${1 + i} T${tags} ${at(i, 45.003)}`),
    ...WAYS.flatMap((_, i) => [`n${20 + 2 * i} ${at(i, 45.004)}`, `n${21 + 2 * i} ${at(i, 45.006)}`]),
    ...WAYS.map((tags, i) => `w${1 + i} T${tags} Nn${20 + 2 * i},n${21 + 2 * i}`),
  ];
  writeFileSync(text, `${lines.join('\n')}\n`);
  execFileSync('osmium', ['cat', text, '--output', extract]);
  execFileSync('tilemaker', [
    ...['--input', extract, '--output', output, '--bbox=6,45.002,6.007,45.007', '--threads', '1'],
    ...['--config', packageFile('server/content/tilemaker/config.json'), '--process', profileIn(folder)],
  ]);
  const { tiles } = readMbtiles(output);
  return (z, layer) =>
    tiles
      .filter((tile) => tile.z === z)
      .flatMap(({ data }) => layersOf(data)[layer] ?? [])
      .map(({ properties }) => Object.entries(properties).sort().join(' '))
      .sort();
}

function asTilemaker3(folder) {
  writeFileSync(path.join(folder, 'wrapped.lua'), AS_TILEMAKER_3);
  return path.join(folder, 'wrapped.lua');
}

test.skipIf(!hasTools).each([
  ['as it is', () => PROFILE],
  ['with the interface of tilemaker 3', asTilemaker3],
])("the profile, run %s, gives a hiker's map", (_, profileIn) => {
  const featuresOf = build(profileIn);
  expect(featuresOf(12, 'poi')).toEqual(['subclass,wilderness_hut']);
  expect(featuresOf(14, 'poi')).toEqual(
    ['drinking_water', 'guidepost', 'parking', 'spring', 'wilderness_hut'].map((kind) => `subclass,${kind}`),
  );
  expect(featuresOf(12, 'transportation')).toEqual([
    'access,no class,track',
    'class,path',
    'class,path sac_scale,4',
    'class,path subclass,via_ferrata',
  ]);
  expect(featuresOf(14, 'mountain_peak')).toEqual(['class,cliff']);
});
