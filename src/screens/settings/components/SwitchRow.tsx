import type {ReactNode} from 'react';
import {Pressable, Switch, View} from 'react-native';
import {Row, type RowProps} from '../../../components/RowCard';
import {usePalette} from '../../../context/paletteContext';

interface Props extends RowProps {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which makes a large target with one name. */
export function SwitchRow({on, onChange, ...row}: Props): ReactNode {
  const {brand, outline, paper} = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      aria-checked={on}
      accessibilityHint={row.detail}
      onPress={() => onChange(!on)}>
      <View aria-hidden className="pointer-events-none">
        <Row
          {...row}
          end={
            <Switch
              value={on}
              trackColor={{true: brand, false: outline}}
              thumbColor={paper}
              ios_backgroundColor={outline}
            />
          }
        />
      </View>
    </Pressable>
  );
}
