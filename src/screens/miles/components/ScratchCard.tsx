import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {WideButton} from '../../../components/WideButton';
import {AppText} from '../../../components/AppText';
import {
  Callout,
  FailureCallout,
  NeedsConnection,
} from '../../../components/Callout';
import {IconTile} from '../../../components/Icon';
import {Panel} from '../../../components/Panel';
import {useOnline} from '../../../context/onlineContext';
import {usePalette} from '../../../context/paletteContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {failureOf} from '../../../services/failure';
import {usePlayScratchMutation} from '../../../services/milesApi';
import {Foil} from './Foil';

/** The server draws at the first touch, so the prize is safe however the scratching ends. */
export function ScratchCard({prize}: {prize: number | null}): ReactNode {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const online = useOnline();
  const [play, request] = usePlayScratchMutation();
  const [cleared, setCleared] = useState(false);

  const drawn = prize !== null;
  const revealed = drawn && (cleared || request.isUninitialized);
  const canScratch = online || drawn;
  const result = prize
    ? t('miles.earned', {count: prize})
    : t('scratch.noPrize');
  useAnnouncement(revealed ? result : undefined);

  function draw(): void {
    if (!drawn && !request.isLoading) {
      play();
    }
  }

  function revealAtOnce(): void {
    draw();
    setCleared(true);
  }

  return (
    <>
      <Panel shape="chart">
        <View
          aria-hidden={!revealed}
          className="min-h-56 items-center justify-center gap-2 p-4">
          {drawn && (
            <>
              <IconTile
                name={prize ? 'party-popper' : 'clover'}
                tone={prize ? 'caution' : 'good'}
                size={80}
                round
              />
              <AppText kind={prize ? 'hero' : 'title'} centred>
                {result}
              </AppText>
            </>
          )}
          {request.isLoading && (
            <ActivityIndicator size="large" color={accent} />
          )}
        </View>
        {!revealed && (
          <Foil
            enabled={canScratch}
            onTouch={draw}
            onCleared={() => setCleared(true)}
          />
        )}
      </Panel>
      {revealed ? (
        <Callout icon="calendar-check-outline" title={t('scratch.comeBack')} />
      ) : (
        <>
          {canScratch ? (
            <FailureCallout failure={drawn ? null : failureOf(request.error)} />
          ) : (
            <NeedsConnection />
          )}
          <WideButton
            look="tinted"
            label={t('scratch.reveal')}
            busy={request.isLoading}
            disabled={!canScratch}
            onPress={revealAtOnce}
          />
        </>
      )}
    </>
  );
}
