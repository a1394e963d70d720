import { newShop } from '../helpers/backend';
import { makePng, uploadPicture } from '../helpers/pictures';

const save = (owner, changes, edit, editor = 'phone') => owner.call('save_design', { changes, editor, edit });

test("a late save does not overwrite a newer one, and another device's save keeps the other fields", async () => {
  const owner = await newShop();
  await save(owner, { name: 'Newer', lat: 0, lng: 0 }, 2);
  await save(owner, { name: 'Older' }, 1);
  expect(await save(owner, { stamp_goal: 12 }, 1, 'tablet')).toMatchObject({
    name: 'Newer',
    lat: 0,
    lng: 0,
    stamp_goal: 12,
  });
});

test("a design takes neither another shop's picture nor a logo as its stamp", async () => {
  const [owner, rival] = [await newShop(), await newShop()];
  const { path } = await uploadPicture(owner, 'logo', makePng(660));
  await expect(save(rival, { logo_url: path }, 1)).rejects.toThrow('invalid');
  await expect(save(owner, { stamp_image_url: path }, 1)).rejects.toThrow('invalid');
  expect((await save(owner, { logo_url: path }, 1)).logo_url).toBe(path);
});
