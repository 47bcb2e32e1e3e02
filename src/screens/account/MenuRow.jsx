import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';

export const MenuRow = ({ routeName, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
};
