import { useNavigation } from '@react-navigation/native';

interface ImportNavigation {
  openPreview: (entryId: string) => void;
  openLibrary: () => void;
}

export function useImportNavigation(): ImportNavigation {
  const navigation = useNavigation();
  return {
    openPreview: entryId => navigation.navigate('ImportPreview', { entryId }),
    openLibrary: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
  };
}
