import type {ReactNode} from 'react';
import {Image} from 'react-native';

/** A white mark, for the accent colour. */
export function Logo({size}: {size: number}): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../assets/logo.png')}
      style={{width: size, height: size}}
    />
  );
}
