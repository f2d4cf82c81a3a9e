import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TouchableOpacity, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BrandPanel} from '../../../components/BrandPanel';
import {Icon} from '../../../components/Icon';
import {Logo} from '../../../components/Logo';
import {selectIsMember} from '../../../features/memberSlice';
import {useAppSelector} from '../../../hooks/useRedux';

export function CardTile(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isMember = useAppSelector(selectIsMember);
  return (
    <TouchableOpacity
      accessibilityRole="button"
      activeOpacity={0.8}
      onPress={() => navigation.navigate('Tabs', {screen: 'Card'})}>
      <BrandPanel>
        <View className="flex-row items-center gap-3 px-4 py-5">
          <Logo size={48} />
          <View className="flex-1">
            <AppText kind="title" tone="onBrand" maxFontSizeMultiplier={1.5}>
              {t('screens.Card')}
            </AppText>
            <AppText kind="small" tone="onBrand">
              {t(isMember ? 'home.showCard' : 'home.getCard')}
            </AppText>
          </View>
          <Icon
            name={isMember ? 'barcode-scan' : 'chevron-right'}
            tone="onBrand"
            size={32}
          />
        </View>
      </BrandPanel>
    </TouchableOpacity>
  );
}
