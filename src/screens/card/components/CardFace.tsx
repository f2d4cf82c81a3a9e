import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Card} from '../../../../domain/card';
import {BRAND_NAMES, BRANDS} from '../../../../domain/stores';
import {AppText} from '../../../components/AppText';
import {BarcodePanel} from '../../../components/BarcodePanel';
import {BrandPanel} from '../../../components/BrandPanel';
import {Icon} from '../../../components/Icon';
import {Logo} from '../../../components/Logo';
import {useLanguage} from '../../../context/languageContext';
import {groupsOfFour} from '../../../utils/format';

export function CardFace({card}: {card: Card}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <BrandPanel>
      <View className="flex-row items-center gap-2 px-4 py-3">
        <Logo size={32} />
        <AppText kind="title" tone="onBrand" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </View>
      {card.status === 'active' ? (
        <BarcodePanel
          value={card.cardNumber}
          caption={groupsOfFour(card.cardNumber)}
          gutter={16}
        />
      ) : (
        <View className="items-center gap-2 px-5 py-4">
          <Icon name="credit-card-lock-outline" tone="onBrand" size={40} />
          <AppText kind="row" tone="onBrand" centred>
            {t(`card.${card.status}`)}
          </AppText>
          <AppText tone="onBrand" centred>
            {groupsOfFour(card.cardNumber)}
          </AppText>
        </View>
      )}
      <View className="px-4 py-3">
        <AppText kind="small" tone="onBrand" centred>
          {BRANDS.map(brand => BRAND_NAMES[brand][language]).join(' · ')}
        </AppText>
      </View>
    </BrandPanel>
  );
}
