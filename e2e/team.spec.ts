import { DESKTOP } from './support/browser';
import { expect, test } from './support/test';

test.use({ settings: { OPEN_SIGNUP: 'false' } });

test('a newcomer is invited, joins, is promoted and is deactivated, live on both screens', async ({ firm, open }) => {
  const [office, phone] = await Promise.all([
    open(firm.dispatcher, { viewport: DESKTOP }),
    open({ email: 'noor@example.test' }),
  ]);
  await expect(phone.getByText('Ask your dispatcher for an invite')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await office.goto('/app/settings/team');
  await office.getByRole('button', { name: 'Invite someone' }).click();
  const address = office.getByRole('textbox', { name: 'E-mail address' });
  await address.fill(firm.server.email);
  await address.press('Enter');
  await expect(office.getByText('That person is already on the team.')).toBeVisible();
  await address.fill(' Noor@Example.test ');
  await office.getByRole('radio', { name: 'Sub-server' }).click();
  await office.getByRole('button', { name: 'Send invite' }).click();
  await expect(office.getByText('Choose the server that this sub-server works for.')).toBeVisible();
  await office.getByRole('radio', { name: 'Sam Okafor' }).click();
  await office.getByRole('button', { name: 'Send invite' }).click();
  await expect(office.getByRole('region', { name: 'Open invites' })).toContainText('noor@example.test');

  await phone.reload();
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Noor Haddad');
  await phone.getByRole('button', { name: 'Join Harbor Legal Service' }).click();
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await expect(phone.getByText('Sub-server', { exact: true })).toBeVisible();
  const noor = office.getByRole('button', { name: /Noor Haddad/ });
  await expect(noor).toContainText('Sub-server of Sam Okafor');
  await expect(office.getByRole('region', { name: 'Open invites' })).toBeHidden();

  await noor.click();
  await office.getByRole('radio', { name: 'Server', exact: true }).click();
  await office.getByRole('button', { name: 'Save role' }).click();
  await phone.getByRole('button', { name: /^Sub-servers/ }).click();
  await phone.getByRole('button', { name: 'Invite a sub-server' }).click();
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill('kit@example.test');
  await phone.keyboard.press('Enter');
  await expect(phone.getByRole('region', { name: 'Open invites' })).toContainText('Sub-server of Noor Haddad');
  await office.getByRole('button', { name: 'Revoke the invite to kit@example.test' }).click();
  await expect(phone.getByText('No sub-servers yet')).toBeVisible();

  await noor.click();
  await office.getByRole('button', { name: /^Deactivate/ }).click();
  await office.getByRole('button', { name: 'Deactivate', exact: true }).click();
  await expect(office.getByRole('region', { name: 'Deactivated' })).toContainText('Noor Haddad');
  await expect(phone).toHaveURL(/\/auth/);
});
