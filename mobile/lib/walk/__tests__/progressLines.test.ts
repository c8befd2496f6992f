import { pointAt, traceLengthM } from '@sentier/core/geo/trace';
import { prepareCourse, progressInDirection } from '@sentier/core/guidance/course';
import fc from 'fast-check';
import '../../../../core/src/__tests__/seed';
import { offset } from '../../../../core/src/guidance/__tests__/walker';
import { farProgress, nearProgress, pieceStartM } from '../progressLines';

test('done and remaining lines join up into the route, and meet at the walker, wherever a loop was joined', () => {
  const metres = fc.integer({ min: -900, max: 900 });
  const corners = fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 12 });
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      corners,
      share,
      share,
      fc.constantFrom(1, -1),
      fc.boolean(),
      (points, walkedShare, joinedShare, direction, isLoop) => {
        const geometry = [[1500, 0], ...points, ...(isLoop ? [[1500, 0]] : [])].map(([x, y]) => offset(x, y));
        const course = prepareCourse({ geometry, instructions: [], reverseInstructions: [] });
        // Guidance gives whole metres, which may lie just past the end.
        const progressM = Math.round(walkedShare * course.lengthM);
        const walked = { course, direction, originM: isLoop ? joinedShare * course.lengthM : 0 };
        const far = farProgress(walked, pieceStartM(progressM));
        const near = nearProgress(walked, progressM);
        const start = pointAt(geometry, course.along, progressInDirection(course, direction, walked.originM));
        expect(Math.abs(traceLengthM([start, ...far.done, ...near.done]) - progressM)).toBeLessThan(1);
        const whole = [start, ...far.done, ...near.done, ...near.ahead, ...far.ahead];
        expect(Math.abs(traceLengthM(whole) - course.lengthM)).toBeLessThan(1);
        expect(traceLengthM([...near.done, ...near.ahead])).toBeLessThan(251);
      },
    ),
  );
});
