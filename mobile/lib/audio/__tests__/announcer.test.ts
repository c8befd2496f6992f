import { createAnnouncer } from '../announcer';

function setUp() {
  jest.useFakeTimers();
  const log = [];
  let end;
  const announcer = createAnnouncer(
    {
      play(asset, onEnd) {
        log.push(`play ${asset}`);
        end = onEnd;
        return () => log.push(`stop ${asset}`);
      },
    },
    () => log.push('failed'),
  );
  const say = (topic, assets, more = {}) =>
    announcer.announce([{ topic, assets, priority: 'normal', stillTrue: () => true, ...more }]);
  return { log, say, announcer, endClip: () => end(true) };
}

test('a clip waits for the one before it, and a chain is never split', () => {
  const { log, say, endClip } = setUp();
  say('cue', ['left', 'then']);
  say('weak', ['weak']);
  expect(log).toEqual(['play left']);
  endClip();
  endClip();
  expect(log).toEqual(['play left', 'stop left', 'play then', 'stop then', 'play weak']);
});

test('an urgent alert cuts a cue short and goes before those waiting', () => {
  const { log, say, endClip } = setUp();
  say('cue', ['left', 'then']);
  say('weak', ['weak']);
  say('off', ['off'], { priority: 'high' });
  endClip();
  expect(log).toEqual(['play left', 'stop left', 'play off', 'stop off', 'play weak']);
});

test('a warning never delays a cue, and is said again whole after it', () => {
  const { log, say, endClip } = setUp();
  say('hazard', ['ladder'], { priority: 'low' });
  say('cue', ['left']);
  expect(log).toEqual(['play ladder', 'stop ladder', 'play left']);
  endClip();
  endClip();
  expect(log.slice(3)).toEqual(['stop left', 'play ladder', 'stop ladder']);
});

test('what went stale or was replaced while it waited is dropped', () => {
  const { log, say, endClip } = setUp();
  let isWeak = true;
  say('started', ['started']);
  say('weak', ['weak'], { stillTrue: () => isWeak });
  say('cue', ['far']);
  say('cue', ['near']);
  say('off', ['off'], { priority: 'high', stillTrue: () => false });
  isWeak = false;
  endClip();
  endClip();
  expect(log).toEqual(['play started', 'stop started', 'play near', 'stop near']);
});

test('stopping ends the clip and empties the queue', () => {
  const { log, say, announcer } = setUp();
  say('cue', ['left', 'then']);
  say('weak', ['weak']);
  announcer.stop();
  jest.runAllTimers();
  expect(log).toEqual(['play left', 'stop left']);
});
