import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BRAND_NAMES, BRANDS} from '../../../../domain/stores';
import type {StoreFilter} from '../../../../domain/storeSearch';
import {Chip, ChipStrip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {TextBox} from '../../../components/TextBox';
import {useLanguage} from '../../../context/languageContext';
import {prefectureName} from '../../../utils/format';
import {PrefectureModal} from '../prefecture.modal';

interface Props {
  filter: StoreFilter;
  onChange(change: Partial<StoreFilter>): void;
}

export function StoreFilters({filter, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const {keywords, prefecture, pharmacyOnly = false} = filter;
  return (
    <View className="gap-2 px-4 pt-4">
      <TextBox
        role="searchbox"
        aria-label={t('stores.search')}
        placeholder={t('stores.searchHint')}
        value={keywords}
        onChangeText={typed => onChange({keywords: typed})}
        maxLength={100}
        enterKeyHint="search"
        autoCorrect={false}
        start={
          <View className="pl-3">
            <Icon name="magnify" tone="muted" />
          </View>
        }
        end={
          keywords !== '' && (
            <IconButton
              icon="close-circle"
              tone="muted"
              label={t('stores.clearSearch')}
              onPress={() => onChange({keywords: ''})}
            />
          )
        }
      />
      <ChipStrip>
        <Chip
          role="button"
          icon="chevron-down"
          label={
            prefecture
              ? prefectureName(prefecture, language)
              : t('profile.prefecture')
          }
          selected={prefecture !== undefined}
          onPress={() => setChoosing(true)}
        />
        <Chip
          role="checkbox"
          label={t('stores.withPharmacy')}
          selected={pharmacyOnly}
          onPress={() => onChange({pharmacyOnly: !pharmacyOnly})}
        />
        {BRANDS.map(brand => (
          <Chip
            key={brand}
            role="checkbox"
            label={BRAND_NAMES[brand][language]}
            selected={brand === filter.brand}
            onPress={() =>
              onChange({brand: brand === filter.brand ? undefined : brand})
            }
          />
        ))}
      </ChipStrip>
      {choosing && (
        <PrefectureModal
          chosen={prefecture}
          onChoose={choice => onChange({prefecture: choice})}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
