import { memo, type ReactNode, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { useAppTheme } from '../../ui/theme';
import type { PageFrame } from './page-layout';

interface PageImageProps extends PageFrame {
  url: string;
  label: string;
  quarterTurns: number;
  renewUrls: () => Promise<unknown>;
}

export const PageImage = memo(function PageImage({
  url,
  label,
  quarterTurns,
  renewUrls,
  ...frame
}: PageImageProps): ReactNode {
  const { colors } = useAppTheme();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  // A loaded page keeps its URL, since a renewed one would download the same image again.
  const uri = loadedUrl ?? url;
  const handleLoad = useCallback(() => setLoadedUrl(uri), [uri]);
  const handleError = useCallback(() => {
    setLoadedUrl(null);
    void renewUrls().then(() => setFailedUrl(uri));
  }, [uri, renewUrls]);
  const [width, height] = quarterTurns % 2 === 0 ? [frame.width, frame.height] : [frame.height, frame.width];

  return (
    <View style={[styles.page, frame, { backgroundColor: colors.surface }]}>
      {failedUrl === uri ? (
        <>
          <SecondaryText>{label} could not be loaded.</SecondaryText>
          <Button label="Retry" onPress={() => setFailedUrl(null)} />
        </>
      ) : (
        <>
          {loadedUrl === null && <LoadingState />}
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onLoad={handleLoad}
            onError={handleError}
            style={[styles.image, { width, height, transform: [{ rotate: `${quarterTurns * 90}deg` }] }]}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 8, overflow: 'hidden' },
  image: { position: 'absolute' },
});
