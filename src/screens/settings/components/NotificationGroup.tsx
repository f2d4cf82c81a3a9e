import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';
import {preferencesChanged} from '../../../features/preferencesSlice';
import {usePermission} from '../../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../../hooks/useRedux';
import {SwitchRow} from './SwitchRow';

export function NotificationGroup(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const permission = usePermission('push');
  return (
    <RowGroup heading={t('settings.notifications')}>
      {permission.status && permission.status !== 'granted' && (
        <Row
          icon="bell-off-outline"
          tone="caution"
          title={t('settings.allowPush')}
          detail={t('settings.pushOff')}
          onPress={permission.allow}
        />
      )}
      <SwitchRow
        icon="ticket-percent-outline"
        title={t('settings.couponPush')}
        on={preferences.prefsCoupon}
        onChange={prefsCoupon => dispatch(preferencesChanged({prefsCoupon}))}
      />
      <SwitchRow
        icon="bullhorn-outline"
        title={t('settings.newsPush')}
        on={preferences.prefsNews}
        onChange={prefsNews => dispatch(preferencesChanged({prefsNews}))}
      />
    </RowGroup>
  );
}
