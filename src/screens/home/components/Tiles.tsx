import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Columns} from '../../../components/Columns';
import {IconTile} from '../../../components/Icon';
import {Panel} from '../../../components/Panel';
import {
  DESTINATION_ICONS,
  useOpenDestination,
  type Destination,
} from '../../../hooks/useDestinations';
import type {Tone} from '../../../utils/palette';

const TILES: [Destination, Tone][] = [
  ['Coupons', 'bad'],
  ['Flyers', 'caution'],
  ['News', 'accent'],
  ['Stores', 'good'],
  ['Miles', 'accent'],
  ['Medication', 'bad'],
];

export function Tiles(): ReactNode {
  const {t} = useTranslation();
  const open = useOpenDestination();
  return (
    <Columns>
      {TILES.map(([destination, tone]) => (
        <Panel
          key={destination}
          style={styles.tile}
          onPress={() => open(destination)}>
          <IconTile
            name={DESTINATION_ICONS[destination]}
            tone={tone}
            size={32}
          />
          <AppText style={styles.name}>{t(`screens.${destination}`)}</AppText>
        </Panel>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
  },
  name: {fontWeight: '700'},
});
