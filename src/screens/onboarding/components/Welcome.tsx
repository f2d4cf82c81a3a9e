import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Intro} from '../../../components/Intro';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';

const FEATURES = [
  {name: 'card', icon: 'barcode-scan', tone: 'accent'},
  {name: 'offers', icon: 'ticket-percent-outline', tone: 'bad'},
  {name: 'miles', icon: 'trophy-outline', tone: 'good'},
] as const;

export function Welcome(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Intro
        title={t('onboarding.welcome.title')}
        message={t('onboarding.welcome.message')}
      />
      <RowGroup>
        {FEATURES.map(({name, icon, tone}) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`onboarding.${name}.title`)}
            detail={t(`onboarding.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
