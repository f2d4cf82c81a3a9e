import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';
import {preferencesChanged} from '../../../features/preferencesSlice';
import {useOpenDestination} from '../../../hooks/useDestinations';
import {useAppDispatch, useAppSelector} from '../../../hooks/useRedux';
import {useConnectHealth, useSteps} from '../../../hooks/useSteps';
import {SwitchRow} from './SwitchRow';

export function HealthGroup(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const open = useOpenDestination();
  const linked = useAppSelector(state => state.preferences.healthLinked);
  const {reading} = useSteps();
  const connect = useConnectHealth();
  return (
    <RowGroup heading={t('settings.health')}>
      <SwitchRow
        icon="heart-pulse"
        title={t('settings.healthLink')}
        detail={t('settings.healthLinkDetail')}
        on={linked}
        onChange={on =>
          on ? connect() : dispatch(preferencesChanged({healthLinked: false}))
        }
      />
      {linked && reading && reading.access !== 'granted' && (
        <Row
          icon="alert-outline"
          tone="caution"
          title={t('settings.noSteps')}
          onPress={() => open('Miles')}
        />
      )}
    </RowGroup>
  );
}
