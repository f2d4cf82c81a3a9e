import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BALANCE_YEN, type Card} from '../../../domain/card';
import {Callout} from '../../components/Callout';
import {Row} from '../../components/RowCard';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {yen} from '../../utils/format';

export function ChargeModal({
  card,
  onClose,
}: {
  card: Card;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('card.chargeTitle')} onClose={onClose}>
      <RowGroup>
        <Row icon="barcode-scan" title={t('card.chargeScan')} />
        <Row icon="cash-register" title={t('card.chargePay')} />
        <Row icon="refresh" title={t('card.chargePull')} />
      </RowGroup>
      <Callout
        icon="information-outline"
        title={t('card.chargeRoom', {
          amount: yen(MAX_BALANCE_YEN - card.balanceYen),
        })}
        detail={t('card.chargeLimit', {amount: yen(MAX_BALANCE_YEN)})}
      />
    </Sheet>
  );
}
