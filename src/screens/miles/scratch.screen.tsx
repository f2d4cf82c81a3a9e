import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SCRATCH_ODDS} from '../../../domain/scratch';
import {AppText} from '../../components/AppText';
import {NotLoaded} from '../../components/NotLoaded';
import {Page} from '../../components/Page';
import {Panel} from '../../components/Panel';
import {SectionTitle} from '../../components/SectionTitle';
import {useMiles} from '../../hooks/useMiles';
import {ScratchCard} from './components/ScratchCard';

export function ScratchScreen(): ReactNode {
  const {t} = useTranslation();
  const miles = useMiles();
  return (
    <Page>
      {miles.data ? (
        <ScratchCard key={miles.data.today} prize={miles.data.scratchPrize} />
      ) : (
        <NotLoaded source={miles} shape="cards" />
      )}
      <SectionTitle>{t('scratch.odds')}</SectionTitle>
      <Panel>
        <View className="gap-3 p-4">
          {[...SCRATCH_ODDS].reverse().map(({prize, percent}) => (
            <View key={prize} accessible className="flex-row justify-between">
              <AppText>{t('miles.count', {count: prize})}</AppText>
              <AppText kind="row">{percent}%</AppText>
            </View>
          ))}
        </View>
      </Panel>
      <AppText kind="small" tone="muted">
        {t('scratch.rule')}
      </AppText>
    </Page>
  );
}
