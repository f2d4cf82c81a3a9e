import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WideButton} from '../../components/WideButton';
import {AppText} from '../../components/AppText';
import {Intro} from '../../components/Intro';
import {Page} from '../../components/Page';
import {useIsDark, usePalette} from '../../context/paletteContext';
import {preferencesChanged} from '../../features/preferencesSlice';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch} from '../../hooks/useRedux';
import {useConnectHealth} from '../../hooks/useSteps';
import {Welcome} from './components/Welcome';

export function OnboardingScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {page} = usePalette();
  const dark = useIsDark();
  const {top, bottom} = useSafeAreaInsets();
  // Step 0 is the welcome, and each later one asks for a permission.
  const [step, setStep] = useState(0);
  const [asking, setAsking] = useState(false);

  const requests = [
    {name: 'push', icon: 'bell-ring-outline', ask: usePermission('push').ask},
    {
      name: 'location',
      icon: 'map-marker-radius-outline',
      ask: usePermission('location').ask,
    },
    {name: 'health', icon: 'walk', ask: useConnectHealth()},
  ] as const;
  const request = step > 0 ? requests[step - 1] : null;

  function next(): void {
    if (step < requests.length) {
      setStep(step + 1);
    } else {
      dispatch(preferencesChanged({onboarded: true}));
    }
  }

  async function askThenNext(): Promise<void> {
    setAsking(true);
    // Whatever the answer, and even if the prompt fails, the app goes on.
    await Promise.allSettled([request?.ask()]);
    setAsking(false);
    next();
  }

  return (
    <View
      className="flex-1"
      style={{backgroundColor: page, paddingTop: top, paddingBottom: bottom}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Page key={step} centred>
        {request ? (
          <>
            <Intro
              icon={request.icon}
              title={t(`onboarding.${request.name}.title`)}
              message={t(`onboarding.${request.name}.message`)}
            />
            <AppText
              kind="capitals"
              tone="accent"
              centred>{`${step} / ${requests.length}`}</AppText>
          </>
        ) : (
          <Welcome />
        )}
      </Page>
      <View className="gap-1 px-5 pb-5 pt-2">
        <WideButton
          label={t(request ? 'onboarding.continue' : 'onboarding.start')}
          busy={asking}
          onPress={askThenNext}
        />
        {request && (
          <WideButton
            look="plain"
            label={t('onboarding.skip')}
            disabled={asking}
            onPress={next}
          />
        )}
      </View>
    </View>
  );
}
