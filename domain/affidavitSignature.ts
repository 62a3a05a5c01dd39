import * as z from 'zod';

const SIGNATURE_LIMITS = { minStrokes: 2, maxStrokes: 200, maxPoints: 8000, maxCoordinate: 100_000 } as const;
const TOO_FEW_STROKES = `A signature needs at least ${SIGNATURE_LIMITS.minStrokes} strokes.`;
const TOO_INTRICATE = 'That signature is too intricate. Clear it and sign again.';

const coordinate = z.number().min(-SIGNATURE_LIMITS.maxCoordinate).max(SIGNATURE_LIMITS.maxCoordinate);

export const signatureStrokes = z
  .array(
    z.array(z.object({ x: coordinate, y: coordinate })).min(1, 'A stroke needs at least one point.'),
    'A signature is a list of strokes, each a list of {x, y}.',
  )
  .max(SIGNATURE_LIMITS.maxStrokes, TOO_INTRICATE)
  .refine((strokes) => strokes.flat().length <= SIGNATURE_LIMITS.maxPoints, TOO_INTRICATE);
export type Strokes = z.infer<typeof signatureStrokes>;

/** Why these strokes cannot sign, or null. */
export function signatureProblem(strokes: Strokes): string | null {
  if (strokes.length < SIGNATURE_LIMITS.minStrokes) return TOO_FEW_STROKES;
  return signatureStrokes.safeParse(strokes).error?.issues[0]?.message ?? null;
}

/** The space above the signature line, in points. */
export const SIGNATURE_BOX = { width: 230, height: 60, pen: 1.2 } as const;

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** From the point groups of signature_pad, which both the browser's and the phone's pad are built on. */
export function strokesOf(groups: { points: { x: number; y: number }[] }[]): Strokes {
  return groups
    .filter(({ points }) => points.length > 0)
    .map(({ points }) => points.map(({ x, y }) => ({ x: tenths(x), y: tenths(y) })));
}

/** An SVG path of the signature, in proportion, resting on the lower left of SIGNATURE_BOX. */
export function signaturePath(strokes: Strokes): string {
  const xs = strokes.flat().map(({ x }) => x);
  const ys = strokes.flat().map(({ y }) => y);
  const [left, bottom] = [Math.min(...xs), Math.max(...ys)];
  const { width, height, pen } = SIGNATURE_BOX;
  const scale = Math.min(
    (width - 2 * pen) / Math.max(Math.max(...xs) - left, 1e-6),
    (height - 2 * pen) / Math.max(bottom - Math.min(...ys), 1e-6),
  );
  const place = ({ x, y }: Strokes[0][0]): string =>
    `${tenths(pen + (x - left) * scale)} ${tenths(height - pen - (bottom - y) * scale)}`;
  // The first point comes twice, so that a lone dot is a line of no length, which a round cap shows.
  return strokes.map((stroke) => `M${place(stroke[0]!)} L${stroke.map(place).join(' L')}`).join(' ');
}
