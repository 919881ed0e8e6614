import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the screen was closed while a request was running. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
