import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WideButton} from './WideButton';
import {Intro} from './Intro';
import {Page} from './Page';

/** Fills a members' screen for someone who still has this step to take. */
export function JoinPrompt({step}: {step: 'SignIn' | 'Register'}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Page centred>
      <Intro
        icon="card-account-details-outline"
        title={t(`join.${step}.title`)}
        message={t(`join.${step}.message`)}
      />
      <WideButton
        label={t(`join.${step}.action`)}
        onPress={() => navigation.navigate(step)}
      />
    </Page>
  );
}
