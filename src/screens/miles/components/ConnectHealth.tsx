import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {WideButton} from '../../../components/WideButton';
import {AppText} from '../../../components/AppText';
import {Columns} from '../../../components/Columns';
import {IconTile} from '../../../components/Icon';
import {useServices} from '../../../context/servicesContext';
import {useConnectHealth} from '../../../hooks/useSteps';

export function ConnectHealth({missing}: {missing: boolean}): ReactNode {
  const {t} = useTranslation();
  const {steps} = useServices();
  const connect = useConnectHealth();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name="heart-pulse" tone="bad" />
        <AppText kind="row">{t('steps.notConnected')}</AppText>
      </View>
      <Columns>
        <WideButton
          look="tinted"
          label={t(missing ? 'steps.getHealthConnect' : 'common.openSettings')}
          onPress={() => steps.openSettings()}
        />
        {!missing && (
          <WideButton label={t('steps.connect')} onPress={connect} />
        )}
      </Columns>
    </>
  );
}
