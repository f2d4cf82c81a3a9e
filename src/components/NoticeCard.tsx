import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NewsItem} from '../../domain/news';
import {japanDate} from '../../domain/time';
import {useDateFormats} from '../context/languageContext';
import {usePalette} from '../context/paletteContext';
import {AppText} from './AppText';
import {Panel} from './Panel';

export function NoticeCard({
  item,
  onPress,
}: {
  item: NewsItem;
  onPress(): void;
}): ReactNode {
  const {t} = useTranslation();
  const {day} = useDateFormats();
  return (
    <Panel onPress={onPress}>
      <View style={[styles.strip, {backgroundColor: usePalette().brand}]} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText kind="capitals" tone="accent">
            {t('screens.News')}
          </AppText>
          <AppText kind="small" tone="muted">
            {day(japanDate(item.publishedAt))}
          </AppText>
        </View>
        <AppText kind="row">{item.title}</AppText>
        {item.summary ? (
          <AppText tone="muted" numberOfLines={2}>
            {item.summary}
          </AppText>
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: {height: 4},
  body: {padding: 14, gap: 6},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
