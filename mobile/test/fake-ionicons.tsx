import { View } from 'react-native';

/** Renders no glyph: unlike a screen reader, Testing Library puts hidden text in accessible names. */
export default function FakeIonicons({ name }: { name: string }) {
  return <View testID={`icon-${name}`} />;
}
