import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PickedFile } from '../../dependencies';

export interface FileDropAreaProps {
  /** Undefined when the area accepts no files. */
  onFiles: ((files: PickedFile[]) => unknown) | undefined;
  /** Accepts a drop or paste anywhere while its screen has focus, not only under the pointer or keyboard focus. */
  isWholeScreen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
