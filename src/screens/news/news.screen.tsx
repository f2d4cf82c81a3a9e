import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NoticeCard} from '../../components/NoticeCard';
import {SavedList} from '../../components/SavedList';
import {useNews} from '../../hooks/useNews';

export function NewsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SavedList
      source={useNews()}
      shape="notices"
      empty={{icon: 'bullhorn-outline', message: t('news.empty')}}
      renderItem={item => (
        <NoticeCard
          item={item}
          onPress={() => navigation.navigate('NewsDetail', {newsId: item.id})}
        />
      )}
    />
  );
}
