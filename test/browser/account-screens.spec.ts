import { newAccount } from '../helpers/backend';
import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('before a shop', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice);
  const account = await newAccount();
  await visit('/nowhere', 'not-found', 'No such page');
  await visit('/', 'sign-in', 'Welcome');
  await app.button('Create an account').click();
  await app.button('Create account').click();
  await look('sign-up-errors', 'Use at least 8');
  await app.button('Back to sign-in').click();
  await app.field('E-mail').fill(account.email);
  await app.button('Forgot password?').click();
  await app.button('Send code').click();
  await look('code', 'Check your e-mail');
  await app.page.goto('/');
  await app.signIn(account);
  await look('no-shop', 'Start or join a shop');
  await app.choice('Start a shop').click();
  await look('onboarding', 'Set up your shop');
  await app.choice('Join a shop').click();
  await look('join', 'Join your team');
});

test('the account and staff screens', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice);
  const { owner, card } = await longNamedShop();
  await app.openTill(owner);
  await visit('/more', 'more', '30 trial days left');
  await visit('/account', 'account', 'Sign out');
  await app.row('Delete account').click();
  await look('delete-account', 'Delete your account?');
  await app.page.goto('/staff');
  await app.button('New invite code').click();
  await look('staff', 'Until');

  await app.page.goto('/scan');
  app.setNetwork('dead');
  await app.stamp(card);
  await app.tab('More').click();
  await app.row(owner.email).click();
  await look('sign-out', 'This device is offline');
  await app.button('Sign out anyway').click();
  await look('signed-out', 'Show scans');
  await app.button('Show scans').click();
  await look('unsent-scans', 'Discard scans');
});
