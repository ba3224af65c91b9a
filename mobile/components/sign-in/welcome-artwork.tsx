import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/fade-in';
import { Rosette } from '@/components/ui/rosette';
import { useLayoutSize } from '@/hooks/use-layout-size';

const MIN_HEIGHT = 132;
/** The width of the three stamps, in rosette diameters. */
const ARTWORK_WIDTH_RATIO = 1.1;

/** Three stamps over a rosette, scaled to the space that the rest of the screen leaves. */
export function WelcomeArtwork(): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const size = Math.floor(Math.min(height, width / ARTWORK_WIDTH_RATIO));

  return (
    <View onLayout={onLayout} style={styles.container}>
      {size > 0 && (
        <FadeIn style={styles.artwork}>
          <Rosette size={size}>
            <Image
              source={require('../../assets/images/welcome-sweden.png')}
              contentFit="contain"
              style={[styles.sideStamp, styles.leftStamp]}
            />
            <Image
              source={require('../../assets/images/welcome-japan.png')}
              contentFit="contain"
              style={[styles.sideStamp, styles.rightStamp]}
            />
            <Image
              source={require('../../assets/images/welcome-united-states.png')}
              contentFit="contain"
              style={styles.centerStamp}
            />
          </Rosette>
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT },
  artwork: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sideStamp: { position: 'absolute', top: '24%', width: '41%', height: '48%' },
  leftStamp: { left: '-1%', transform: [{ rotate: '-12deg' }] },
  rightStamp: { right: '-1%', transform: [{ rotate: '12deg' }] },
  centerStamp: { position: 'absolute', top: '31%', left: '20%', width: '60%', height: '53%' },
});
