import {Picker} from '@react-native-picker/picker';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, TouchableOpacity} from 'react-native';
import {PREFECTURES, type Prefecture} from '../../../../domain/prefectures';
import {AppText} from '../../../components/AppText';
import {
  FieldBox,
  FieldFrame,
  useProblemText,
} from '../../../components/FieldFrame';
import {Icon} from '../../../components/Icon';
import {useLanguage} from '../../../context/languageContext';
import {usePalette} from '../../../context/paletteContext';
import {prefectureName} from '../../../utils/format';

export function PrefectureField(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const {strong, muted, surface} = usePalette();
  const {field, fieldState} = useController<
    {profile: {prefecture: Prefecture | ''}},
    'profile.prefecture'
  >({name: 'profile.prefecture'});
  const [wheelOpen, setWheelOpen] = useState(false);
  const label = t('profile.prefecture');
  const chosen = field.value
    ? prefectureName(field.value, language)
    : t('profile.choose');

  // On iOS the picker is a tall wheel, so it stays folded away until it is wanted.
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={field.onChange}
      dropdownIconColor={muted}
      itemStyle={{color: strong}}
      style={
        !isWheel && [styles.dropdown, {color: strong, backgroundColor: surface}]
      }>
      <Picker.Item label={t('profile.choose')} value="" />
      {PREFECTURES.map(prefecture => (
        <Picker.Item
          key={prefecture}
          label={prefectureName(prefecture, language)}
          value={prefecture}
        />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setWheelOpen(!wheelOpen);
  }

  return (
    <FieldFrame label={label} problem={useProblemText(fieldState.error)}>
      <FieldBox invalid={fieldState.invalid} focused={wheelOpen}>
        {isWheel ? (
          <TouchableOpacity
            accessibilityRole="button"
            aria-label={label}
            aria-valuetext={chosen}
            aria-expanded={wheelOpen}
            onPress={toggleWheel}
            className="flex-1 flex-row items-center justify-between self-stretch px-3.5">
            <AppText tone={field.value ? 'strong' : 'muted'}>{chosen}</AppText>
            <Icon
              name={wheelOpen ? 'chevron-up' : 'chevron-down'}
              tone="muted"
            />
          </TouchableOpacity>
        ) : (
          picker
        )}
      </FieldBox>
      {wheelOpen && picker}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minHeight: 53,
    borderWidth: 0,
    marginHorizontal: 8,
    fontSize: 16,
  },
});
