import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from './Chip';

interface Props<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: string | undefined;
  nameOf(choice: Choice): string;
  onChoose(choice: Choice): void;
}

/** Chips that wrap, of which one is chosen. */
export function ChoiceChips<Choice extends string | undefined>({
  label,
  choices,
  chosen,
  nameOf,
  onChoose,
}: Props<Choice>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <Chip
          key={nameOf(choice)}
          label={nameOf(choice)}
          selected={choice === chosen}
          onPress={() => onChoose(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
