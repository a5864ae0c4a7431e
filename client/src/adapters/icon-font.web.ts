import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

/** Registers the build's subset under the icon font's family name, so that the whole font is never fetched. */
export function loadIconFont(): Promise<void> {
  return __DEV__
    ? MaterialCommunityIcons.loadFont()
    : loadAsync(MaterialCommunityIcons.getFontFamily(), '/icons.woff2');
}
