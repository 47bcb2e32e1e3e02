import { useNavigation } from '@react-navigation/native';

/** Returns `openDonate(projectId)`. null selects the general fund; undefined keeps the selection. */
export const useOpenDonate = () => {
  const navigation = useNavigation();
  return projectId =>
    navigation.navigate(
      'Tabs',
      { screen: 'Donate', params: { projectId } },
      { pop: true },
    );
};
