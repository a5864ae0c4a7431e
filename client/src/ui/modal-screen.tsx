import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { DocumentTitle } from './document-title';
import { navigateBack } from './navigation';
import { Screen, type ScreenProps } from './screen';
import { useIsWide } from './theme';

export type ModalScreenProps = Pick<
  ScreenProps,
  'title' | 'subtitle' | 'maxWidth' | 'footer' | 'errorMessage' | 'children'
>;

/** A screen of a `(forms)` route group: a full screen on a phone, and a dialog over the previous screen when wide. */
export function ModalScreen({ footer, maxWidth = 560, ...props }: ModalScreenProps): ReactNode {
  const isFocused = useIsFocused();
  if (!useIsWide()) return <Screen navigation="close" maxWidth={maxWidth} footer={footer} {...props} />;
  const actions = (
    <>
      <Button mode="text" label="Close" onPress={navigateBack} />
      {footer}
    </>
  );
  return (
    isFocused && (
      <>
        <DocumentTitle title={props.title} />
        <Dialog onDismiss={navigateBack} maxWidth={maxWidth} actions={actions} {...props} />
      </>
    )
  );
}
