import { createAnnouncer } from '../announcer';

function setUp() {
  jest.useFakeTimers();
  const log = [];
  let end;
  const announcer = createAnnouncer({
    play(asset, onEnd) {
      log.push(`play ${asset}`);
      end = onEnd;
      return () => log.push(`stop ${asset}`);
    },
  });
  const say = (topic, assets, more = {}) =>
    announcer.announce([{ topic, assets, urgent: false, stillTrue: () => true, ...more }]);
  return { log, say, announcer, endClip: () => end() };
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
  say('off', ['off'], { urgent: true });
  endClip();
  expect(log).toEqual(['play left', 'stop left', 'play off', 'stop off', 'play weak']);
});

test('what went stale or was replaced while it waited is dropped', () => {
  const { log, say, endClip } = setUp();
  let isWeak = true;
  say('started', ['started']);
  say('weak', ['weak'], { stillTrue: () => isWeak });
  say('cue', ['far']);
  say('cue', ['near']);
  say('off', ['off'], { urgent: true, stillTrue: () => false });
  isWeak = false;
  endClip();
  endClip();
  expect(log).toEqual(['play started', 'stop started', 'play near', 'stop near']);
});

test('hush stops the clip and empties the queue', () => {
  const { log, say, announcer } = setUp();
  say('cue', ['left', 'then']);
  say('weak', ['weak']);
  announcer.stop();
  jest.runAllTimers();
  expect(log).toEqual(['play left', 'stop left']);
});
