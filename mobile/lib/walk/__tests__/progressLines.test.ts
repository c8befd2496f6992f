import { traceLengthM } from '@sentier/core/geo/trace';
import { prepareCourse } from '@sentier/core/guidance/course';
import fc from 'fast-check';
import '../../../../core/src/__tests__/seed';
import { offset } from '../../../../core/src/guidance/__tests__/walker';
import { farProgress, nearProgress, pieceStartM } from '../progressLines';

test('done and remaining lines join up into the route, and meet at the walker', () => {
  const metres = fc.integer({ min: -900, max: 900 });
  const corners = fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 12 });
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(corners, share, fc.constantFrom(1, -1), (points, walkedShare, way) => {
      const geometry = [[1500, 0], ...points].map(([x, y]) => offset(x, y));
      const course = prepareCourse({ geometry, instructions: [], reverseInstructions: [] });
      // Guidance gives whole metres, which may lie just past the end.
      const progressM = Math.round(walkedShare * course.lengthM);
      const far = farProgress(course, way, pieceStartM(progressM));
      const near = nearProgress(course, way, progressM);
      const start = geometry.at(way === 1 ? 0 : -1);
      expect(Math.abs(traceLengthM([start, ...far.done, ...near.done]) - progressM)).toBeLessThan(1);
      const whole = [start, ...far.done, ...near.done, ...near.ahead, ...far.ahead];
      expect(Math.abs(traceLengthM(whole) - course.lengthM)).toBeLessThan(1);
      expect(traceLengthM([...near.done, ...near.ahead])).toBeLessThan(251);
    }),
  );
});
