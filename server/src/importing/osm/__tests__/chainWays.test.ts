import { planLine } from '@sentier/core/__tests__/plan';
import { traceLengthM } from '@sentier/core/geo/trace';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chainWays } from '../chainWays';

/** Corners as "east,north east,north". */
const lineOf = (text) => planLine(...text.split(' ').map((corner) => corner.split(',').map(Number)));
let lastId = 0;
const way = (text, kind = {}) => ({
  id: ++lastId,
  line: lineOf(text),
  isOneWay: false,
  isRoundabout: false,
  ...kind,
});
const oneWay = (text) => way(text, { isOneWay: true });
const roundabout = (text) => way(text, { isOneWay: true, isRoundabout: true });
const flipped = (member) => (member.isOneWay ? member : { ...member, line: member.line.toReversed() });

/** The members with some of the two-way ones drawn backwards, and in any order if `isShuffled`. */
const redrawn = (members, isShuffled) =>
  fc
    .tuple(
      isShuffled ? fc.shuffledSubarray(members, { minLength: members.length }) : fc.constant(members),
      fc.infiniteStream(fc.boolean()),
    )
    .map(([listed, flips]) => listed.map((member) => (flips.next().value ? flipped(member) : member)));

/** Listed in order, the members give `out`. In any order they give one of the two directions, if there are two. */
function expectChain(members, out, back) {
  fc.assert(
    fc.property(
      redrawn(members, false),
      (ways) => void expect(chainWays(ways)).toEqual({ line: lineOf(out), warnings: [] }),
    ),
  );
  const either = [out, back ?? out].map(lineOf);
  fc.assert(
    fc.property(redrawn(members, true), (ways) => void expect(either).toContainEqual(chainWays(ways).line)),
  );
}
const backwards = (text) => text.split(' ').reverse().join(' ');

describe('a route from one place to another', () => {
  test('with a gap', () => {
    const out = '0,0 0,400 0,900 30,930 300,930 600,1200';
    expectChain(
      [way('0,0 0,400'), way('0,400 0,900'), way('30,930 300,930'), way('300,930 600,1200')],
      out,
      backwards(out),
    );
  });

  test('takes the side of a roundabout that a rider may', () => {
    const members = [way('0,0 0,500'), roundabout('-20,520 0,500 20,520 0,540 -20,520'), way('0,540 0,1000')];
    expectChain(members, '0,0 0,500 20,520 0,540 0,1000', '0,1000 0,540 -20,520 0,500 0,0');
  });

  test('goes three quarters round a roundabout that is in several ways', () => {
    const ring = ['0,500 20,520', '20,520 0,540', '0,540 -20,520', '-20,520 0,500'].map(roundabout);
    expectChain(
      [way('0,0 0,500'), ...ring, way('-20,520 -600,520')],
      '0,0 0,500 20,520 0,540 -20,520 -600,520',
      '-600,520 -20,520 0,500 0,0',
    );
  });

  test('takes its own carriageway of a divided road', () => {
    const divided = ['0,300 90,500', '90,500 90,700 0,900', '-10,600 0,300', '0,900 -10,600'].map(oneWay);
    expectChain(
      [way('0,0 0,300'), ...divided, way('0,900 0,1300')],
      '0,0 0,300 90,500 90,700 0,900 0,1300',
      '0,1300 0,900 -10,600 0,300 0,0',
    );
  });

  test('enters and leaves a roundabout by its slip roads', () => {
    const members = [
      way('0,0 0,450'),
      ...['0,450 15,505', '-15,505 0,450'].map(oneWay),
      roundabout('15,505 15,535 -15,535 -15,505 15,505'),
      ...['15,535 0,590', '0,590 -15,535'].map(oneWay),
      way('0,590 0,1000'),
    ];
    expectChain(members, '0,0 0,450 15,505 15,535 0,590 0,1000', '0,1000 0,590 -15,535 -15,505 0,450 0,0');
  });

  test('starts and ends on divided roads', () => {
    const members = [
      oneWay('30,0 0,300'),
      oneWay('0,300 -40,0'),
      way('0,300 0,600'),
      way('0,600 0,900'),
      oneWay('0,900 40,1200'),
      oneWay('-30,1200 0,900'),
    ];
    expectChain(members, '30,0 0,300 0,600 0,900 40,1200', '-30,1200 0,900 0,600 0,300 -40,0');
  });

  test('runs as its roles say, in whatever order they are listed', () => {
    const members = [
      oneWay('0,0 0,400'),
      roundabout('0,400 20,420 0,440 -20,420 0,400'),
      oneWay('0,440 0,800'),
      oneWay('0,840 300,900'),
    ];
    expectChain(members, '0,0 0,400 20,420 0,440 0,800 0,840 300,900');
  });

  test('leaves out the tail of a way that it turns off', () => {
    const out = '0,0 0,400 0,800 300,800 500,800';
    const members = [
      way('0,0 0,400'),
      way('0,400 0,800 0,2500'),
      way('0,800 300,800'),
      way('300,800 500,800'),
    ];
    fc.assert(
      fc.property(redrawn(members, false), (ways) => void expect(chainWays(ways).line).toEqual(lineOf(out))),
    );
  });

  test('walks a spur there and back, with a warning unless it is listed twice', () => {
    const [first, spur, last] = [way('0,0 0,1000'), way('0,1000 200,1000'), way('0,1000 0,2000')];
    const line = lineOf('0,0 0,1000 200,1000 0,1000 0,2000');
    expect(chainWays([first, spur, spur, last])).toEqual({ line, warnings: [] });
    expect(chainWays([first, spur, last])).toMatchObject({ line, warnings: [{ code: 'return_added' }] });
  });

  test('warns of a wide gap, and of roles that contradict each other', () => {
    expect(chainWays([way('0,0 0,500'), way('0,580 0,900')]).warnings).toMatchObject([
      { code: 'gap_bridged' },
    ]);
    const { line, warnings } = chainWays([
      oneWay('0,0 0,500'),
      oneWay('0,600 0,500'),
      oneWay('0,600 0,1000'),
    ]);
    expect([line, warnings[0].code]).toEqual([lineOf('0,0 0,500 0,600 0,1000'), 'wrong_way']);
  });

  test.each([
    [/in 2 pieces/, [way('0,0 0,500'), way('0,700 0,1200')]],
    [/they branch/, [way('0,0 0,1000'), way('0,1000 -1000,2000'), way('0,1000 1000,2000')]],
    [/no one way through/, [oneWay('0,0 0,1000'), oneWay('0,1000 -1000,2000'), oneWay('0,1000 1000,1900')]],
  ])('is refused where %s', (reason, members) => {
    expect(() => chainWays(members)).toThrow(reason);
  });
});

describe('a round trip', () => {
  test('that is one-way all round is kept whole, however narrow', () => {
    const members = [
      oneWay('0,0 0,800'),
      roundabout('0,800 20,780 40,800 20,820 0,800'),
      oneWay('40,800 40,400'),
      oneWay('40,400 40,0 0,0'),
    ];
    fc.assert(
      fc.property(redrawn(members, true), (ways) => {
        const { line, warnings } = chainWays(ways);
        expect([line[0], warnings]).toEqual([line.at(-1), []]);
        expect(traceLengthM(line)).toBeCloseTo(1697, -1);
      }),
    );
  });

  test('with a one-way loop on a stem comes back down the stem', () => {
    const members = [way('0,-400 0,0'), oneWay('0,0 500,0 500,500'), oneWay('500,500 0,500 0,0')];
    const line = lineOf('0,-400 0,0 500,0 500,500 0,500 0,0 0,-400');
    fc.assert(fc.property(redrawn(members, true), (ways) => void expect(chainWays(ways).line).toEqual(line)));
  });

  test('in a figure of eight runs as it is listed', () => {
    const members = [
      '0,-500 400,-300 0,0',
      '0,0 -400,300 0,500',
      '0,500 400,300 0,0',
      '0,0 -400,-300 0,-500',
    ].map((text) => way(text));
    const line = lineOf('0,-500 400,-300 0,0 -400,300 0,500 400,300 0,0 -400,-300 0,-500');
    fc.assert(
      fc.property(redrawn(members, false), (ways) => void expect(chainWays(ways).line).toEqual(line)),
    );
  });
});
