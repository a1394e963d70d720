import { router } from 'expo-router';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Button, Icon, layout, Text } from '@/components/ui';
import { type Place, PLACES, type Standing } from '@/lib/support/places';

/** Who is reading, and the id of the card that they came about. */
export const Reader = createContext<{ standing: Standing; canNavigate: boolean; cardId?: string }>({
  standing: 'signed out',
  canNavigate: false,
});

/** The way to the screen that a piece of advice names, for those who can use it. */
export function PlaceButton({ place }: { place: Place }) {
  const { standing, canNavigate, cardId } = use(Reader);
  const { label, path, who, beneath } = { beneath: false, ...PLACES[place] };

  if (standing === 'staff' && !who.includes('staff') && who.includes('owner')) {
    return (
      <View style={[layout.row, layout.tight]}>
        <Icon name="key-outline" size={16} />
        <Text variant="label" style={layout.fill}>
          This takes the owner.
        </Text>
      </View>
    );
  }
  if (!canNavigate || !who.includes(standing)) return null;

  const way =
    cardId && path === '/customers'
      ? { label: 'Open this card', onPress: () => router.dismissTo(`/customer/${cardId}`) }
      : { label, onPress: () => (beneath ? router.dismissTo(path) : router.navigate(path)) };
  return <Button kind="secondary" small style={{ alignSelf: 'flex-start' }} {...way} />;
}
