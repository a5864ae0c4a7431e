import type { ReactNode } from 'react';

import { CORNER_RADIUS, TOUCH_TARGET_SIZE, useAppTheme } from '../ui/theme';
import type { DateTimeInputProps } from '../ui/form/date-time-value';
import { FieldFrame } from '../ui/form/field-frame';

export function PlatformDateTimeInput({
  mode,
  value,
  onChange,
  onSubmit,
  ...frameProps
}: DateTimeInputProps): ReactNode {
  const { colors, fonts, dark } = useAppTheme();
  const hasError = frameProps.error !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <input
        type={mode}
        aria-label={frameProps.label}
        aria-invalid={hasError}
        max={mode === 'date' ? '9998-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: TOUCH_TARGET_SIZE,
          padding: '0 8px 0 14px',
          border: `1px solid ${hasError ? colors.error : colors.outline}`,
          borderRadius: CORNER_RADIUS,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          outlineColor: colors.primary,
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: fonts.bodyLarge.fontSize,
        }}
      />
    </FieldFrame>
  );
}
