import { useNavigation } from '@react-navigation/native';
import type { ItemKind } from '@versicle/core/setlist';

/** Returns a function that opens the editor of a library record. Without `id`, it creates one. */
export function useOpenEditor(): (kind: ItemKind, id?: string) => void {
  const navigation = useNavigation();
  return (kind, id) => {
    switch (kind) {
      case 'song':
        return navigation.navigate('SongEditor', { songId: id });
      case 'text':
        return navigation.navigate('TextSlideEditor', { textSlideId: id });
      case 'media':
        return navigation.navigate('MediaEditor', { mediaSlideId: id });
      case 'timer':
        return navigation.navigate('TimerEditor', { timerId: id });
    }
  };
}
