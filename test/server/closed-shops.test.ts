import { addCards, cardRow, eventually, sql } from '../helpers/backend';
import { injectFault, runScheduled } from '../helpers/fakes';
import { cardCount, openPoster, posterUrl } from '../helpers/phone';
import { deliverAll, shopWithPasses } from '../helpers/wallets';

const picturesOf = ({ shop }) => sql("select from storage.objects where name like $1 || '%'", shop.id);

test.each([
  ['its owner', (owner) => owner.call('delete_account')],
  ['the operator', (owner) => sql('delete from auth.users where id = $1', owner.userId)],
])('a shop deleted by %s voids its passes and keeps nothing personal', async (_, remove) => {
  const { owner, apple, google, pushes } = await shopWithPasses();
  const mend = await injectFault(google.serial, { status: 503 });
  await remove(owner);
  expect(await cardRow(apple)).toBeUndefined();
  for (let i = 0; i < 2; i++) await runScheduled('pass-worker');
  expect(await picturesOf(owner)).not.toEqual([]);
  await mend();
  await deliverAll(owner);

  expect(await pushes()).toBe(1);
  const { files, ...voided } = await apple.refresh();
  expect([voided.voided, files['strip@3x.png']]).toEqual([true, undefined]);
  const atGoogle = await google.look();
  expect(atGoogle.object.state).toBe('INACTIVE');
  expect(JSON.stringify([voided, atGoogle])).not.toMatch(new RegExp(`Corner|${owner.shop.id}/`));

  expect(await sql('select push_token from device_registrations where serial = $1', apple.serial)).toEqual([
    { push_token: null },
  ]);
  expect(
    await sql('select distinct visitor from private.passes where business_id = $1', owner.shop.id),
  ).toEqual([{ visitor: null }]);
  await runScheduled('pass-worker');
  expect(await picturesOf(owner)).toEqual([]);
});

test('a large shop is closed at once, and cleared by the worker', async () => {
  const { owner, apple } = await shopWithPasses();
  await addCards(owner, 900);
  await owner.call('delete_account');

  expect(await cardCount(owner)).toBe(702);
  expect(await sql('select from auth.users where id = $1', owner.userId)).toEqual([]);
  expect((await openPoster(posterUrl(owner), 'apple')).status).toBe(404);
  const { voided, modified } = await apple.refresh();
  expect(voided).toBe(true);

  await runScheduled('pass-worker');
  await eventually(async () =>
    expect(await sql('select from businesses where id = $1', owner.shop.id)).toEqual([]),
  );
  await deliverAll(owner);
  expect((await apple.download({})).headers.get('last-modified')).toBe(modified);
  expect(
    await sql('select from private.passes where business_id = $1 and voided_at is null', owner.shop.id),
  ).toEqual([]);
});
