import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormatters } from '../../hooks/useFormatters';

export const NewsRow = ({ newsItem }) => {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      leading={<Thumbnail url={newsItem.imageUrl} />}
      title={newsItem.title}
      subtitle={formatDate(newsItem.publishedAt)}
      trailing={null}
      onPress={() => navigation.navigate('NewsDetail', { newsId: newsItem.id })}
    />
  );
};
