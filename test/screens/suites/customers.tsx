import { screen } from '@testing-library/react-native';
import { addCard, cardRow, newShop } from '../../helpers/backend';
import { openApp, pressBack, see, soon, tap, type } from '../app';

test('the owner corrects a card, moves it and removes it, and the back button only closes the question', async () => {
  const owner = await newShop();
  const [old, card] = [await addCard(owner, { display_name: 'Anna', stamps: 8 }), await addCard(owner)];
  await openApp(`/customer/${old.id}`, owner);

  await tap('Correct stamps or rewards');
  await tap('Fewer stamps');
  await see('7 of 10 stamps, 0 rewards');
  await type('Reason', 'Wrong card');
  await tap('Save correction');
  await see('Corrected: −1 stamp');

  await tap('Move to another card');
  await tap(new RegExp(card.code));
  await see('Afterwards');
  await tap('Move');
  await see(`Moved from card ${old.code}`);

  await tap('Remove card');
  await see('Anna has 7 stamps.');
  await pressBack();
  expect(await cardRow(card)).toMatchObject({ stamps: 7, deleted: false });
  await tap('Remove card');
  await tap('Remove for good');
  // Once as the card's state, and once in its history.
  await soon(() => expect(screen.getAllByText('Card removed')).toHaveLength(2));
  expect(await cardRow(card)).toMatchObject({ display_name: null, deleted: true });
});
