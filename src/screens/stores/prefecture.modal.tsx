import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PREFECTURES, type Prefecture} from '../../../domain/prefectures';
import {ChoiceChips} from '../../components/ChoiceChips';
import {Sheet} from '../../components/Sheet';
import {useLanguage} from '../../context/languageContext';
import {prefectureName} from '../../utils/format';

interface Props {
  chosen: Prefecture | undefined;
  onChoose(prefecture: Prefecture | undefined): void;
  onClose(): void;
}

export function PrefectureModal({chosen, onChoose, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={t('profile.prefecture')} onClose={onClose}>
      <ChoiceChips
        label={t('profile.prefecture')}
        choices={[undefined, ...PREFECTURES]}
        chosen={chosen}
        nameOf={prefecture =>
          prefecture
            ? prefectureName(prefecture, language)
            : t('stores.allJapan')
        }
        onChoose={prefecture => {
          onChoose(prefecture);
          onClose();
        }}
      />
    </Sheet>
  );
}
