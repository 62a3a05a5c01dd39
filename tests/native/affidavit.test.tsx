import { fireEvent, screen } from '@testing-library/react-native';
import { hashOf } from '../support/evidence';
import { assignedJob, logAttempt } from '../support/firm';
import { phone, until } from './support/phone';
import { withServer } from './support/server';
import { loadedPage } from './support/webView';

// The system's print engine, which here keeps the page's source as the PDF's content.
jest.doMock('expo-print', () => ({
  printToFileAsync: async ({ html }) => ({ uri: phone.disk.put(`%PDF-1.4\n${html}\n%%EOF`, 'print.pdf') }),
}));

const world = withServer();
const stroke = (y) => ({ points: [10, 60, 120].map((x) => ({ x, y: y + x / 4 })) });

test('the phone prints the affidavit that it showed, and the server keeps that very file', async () => {
  const { server, firm } = world;
  const job = await assignedJob(firm, { recipientName: 'Zoë <b>Ng</b>' });
  await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
  await phone.signIn(server, firm.server);
  phone.renderApp(`/jobs/${job.id}/affidavit`);

  const pad = await until(() => loadedPage('signature-pad'));
  pad.post([stroke(20)]);
  await screen.findByRole('button', { name: 'Clear', disabled: false });
  fireEvent.press(screen.getByLabelText('Sign'));
  await screen.findByText(/at least 2 strokes/);
  pad.post([stroke(20), stroke(50)]);
  await until(() => !screen.queryByText(/at least 2 strokes/));
  fireEvent.press(screen.getByLabelText('Sign'));
  await screen.findByText('Signed affidavit');

  const { status, affidavits } = await firm.dispatcher.get(`/jobs/${job.id}`);
  const signed = await firm.dispatcher.get(`/affidavits/${affidavits[0].id}`);
  const { bytes } = await firm.dispatcher.send('GET', `/affidavits/${signed.id}/file`);
  expect([status, signed.drawnBy, signed.sha256]).toEqual(['Completed', 'device', hashOf(bytes)]);
  for (const fact of ['Zoë', job.caseNumber, 'penalty of perjury', signed.facts.historyHead.hash]) {
    expect(String(bytes)).toContain(fact);
  }
  expect(String(bytes)).not.toContain('<b>');
  expect(phone.disk.filesIn(phone.disk.cache)).toEqual([]);
});
