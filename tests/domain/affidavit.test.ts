import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changedDetails, missingFacts, statedDetails } from '@/domain/affidavit';
import { affidavitDocument, mapText } from '@/domain/affidavitDocument';
import { affidavitHtml } from '@/domain/affidavitHtml';
import { SIGNATURE_BOX, signaturePath, signatureProblem, strokesOf } from '@/domain/affidavitSignature';
import { signingWarnings } from '@/utils/affidavitWarnings';

const SEEDED = { seed: 9, numRuns: 200 };
const DOTS = [[{ x: 0, y: 0 }], [{ x: 9, y: 9 }]];

const attempt = (outcome, id = 'a') => ({
  id,
  outcome,
  at: '2025-03-03T13:00:00Z',
  address: '1 Main St',
  lat: null,
  lng: null,
  remarks: [],
});

const factsOf = (outcome, more = {}): any => ({
  organization: 'Harbor',
  timeZone: 'America/New_York',
  court: 'Land Court',
  caseNumber: '17',
  plaintiff: 'Northgate',
  defendant: 'Marlow',
  recipientName: 'Jordan Marlow',
  address: '2 Later St',
  documents: ['Summons'],
  receivedOn: '2025-03-01',
  service: { attemptId: 'a', personServed: null, capacity: null, description: null },
  mailing: null,
  attempts: [attempt(outcome)],
  firmAttempts: [],
  evidence: [],
  signer: { name: 'Sam Okafor' },
  signedOn: '2025-03-04',
  signedIn: null,
  historyHead: { seq: 4, hash: 'abc' },
  ...more,
});

test('mailing heads the missing facts of substitute and posted service only', () => {
  const missing = (facts) => missingFacts(facts).map(({ label }) => label);
  expect(missing(factsOf('substituteServed'))[0]).toBe('Mailing of a copy');
  expect(missing(factsOf('posted'))).toEqual([
    'Mailing of a copy',
    'Place of signing',
    'Your address',
    'Your license or registration',
  ]);
  expect(missing(factsOf('servedPersonally')).join()).not.toMatch(/mailing/i);
  expect(missing(factsOf('posted', { mailing: { on: '2025-03-04' } }))[0]).toBe('Mailing address');
});

test('service is stated at the address of the attempt, whatever the job says now', () => {
  expect(affidavitDocument(factsOf('posted')).body).toContainEqual({
    kind: 'paragraph',
    number: '3.',
    text: 'On Mar 3, 2025, at 8:00 AM EST, I served the documents on Jordan Marlow by posting them at 1 Main St.',
  });
});

test('only the details that the signer changed are sent', () => {
  const facts = factsOf('posted');
  expect(changedDetails(facts, { ...statedDetails(facts), signedIn: 'Salem' })).toEqual({ signedIn: 'Salem' });
});

test('the signer is warned of flags, one day’s attempts, a mismatch and spelled-out characters', () => {
  const attempts = ['a', 'b', 'c'].map((id) => ({
    ...attempt('nobodyHome', id),
    counts: true,
    flags: id === 'b' ? ['mocked'] : [],
  }));
  const job: any = { attempts, evidence: [], scans: [{ confirmedMismatch: true }] };
  expect(signingWarnings(job, factsOf('nobodyHome', { service: null, attempts }), ['王'])).toMatchObject([
    { message: 'Attempt 2: Mock location' },
    { title: '3 attempts on 1 day' },
    { title: 'The last scan did not match' },
    { message: expect.stringContaining('王 as [U+738B]') },
  ]);
  expect(signingWarnings({ ...job, scans: [] }, factsOf('posted'), [])).toEqual([]);
});

test('no text in any place changes the markup of the phone’s page', () => {
  const page = (text) =>
    affidavitHtml(
      mapText(affidavitDocument(factsOf('posted')), () => text),
      DOTS,
    );
  const tags = (html) => html.match(/<[^>]*>/g);
  const hostile = fc.string({
    unit: fc.constantFrom('<', '>', '"', "'", '&', '</title>', '<img src=x>', '<!--', '\u202e', 'é'),
    minLength: 1,
  });
  fc.assert(
    fc.property(hostile, (text) => {
      const html = page(text);
      expect(tags(html)).toEqual(tags(page('plain')));
      const shown = html.match(/<h1>(.*)<\/h1>/)[1].replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
      expect(shown).toBe(text.replaceAll('\u202e', '[U+202E]'));
    }),
    SEEDED,
  );
});

test('any signature is drawn whole and inside its box', () => {
  const coordinate = fc.double({ min: -100_000, max: 100_000, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 2 }), (strokes) => {
      const points = [...signaturePath(strokes).matchAll(/L(\S+) (\S+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
      expect(points).toHaveLength(strokes.flat().length);
      expect(points.every(([x, y]) => x >= 0 && x <= SIGNATURE_BOX.width && y >= 0 && y <= SIGNATURE_BOX.height)).toBe(
        true,
      );
    }),
    SEEDED,
  );
});

test('a touch that left no point is not a stroke', () => {
  expect(signatureProblem(strokesOf([{ points: DOTS[0] }, { points: [] }]))).toBe(
    'A signature needs at least 2 strokes.',
  );
  expect(signatureProblem(strokesOf(DOTS.map((points) => ({ points }))))).toBeNull();
});
