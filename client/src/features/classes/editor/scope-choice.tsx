import type { ReactNode } from 'react';

import { RadioGroup } from '../../../ui/choices';
import { formatClassCount } from '../format';

export type Scope = 'class' | 'following';

interface ScopeChoiceProps {
  /** Includes the class itself. */
  followingCount: number;
  value: Scope;
  onChange: (scope: Scope) => void;
}

/** Renders nothing for a class that has no later ones in its series. */
export function ScopeChoice({ followingCount, ...props }: ScopeChoiceProps): ReactNode {
  if (followingCount <= 1) return null;
  return (
    <RadioGroup
      label="Apply to"
      options={[
        { value: 'class', label: 'This class' },
        {
          value: 'following',
          label: 'This and the following',
          description: formatClassCount(followingCount),
        },
      ]}
      {...props}
    />
  );
}
