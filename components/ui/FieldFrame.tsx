import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorRole, ThemeColors } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string | undefined;
  /** Amber: the value is unusual but can be saved. */
  warning?: string | undefined;
  error?: string | undefined;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean | undefined;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean | undefined;
}

/** A field's label above it and its most severe message below it. */
export function FieldFrame({
  label,
  hint,
  warning,
  error,
  fill = false,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>) {
  const message = error ?? warning ?? hint;
  let messageColor: ColorRole = 'muted';
  if (error) messageColor = 'red';
  else if (warning) messageColor = 'amber';
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Column gap="xs" fill={fill}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {message ? (
        <AppText
          variant="caption"
          color={messageColor}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

export const buildFieldStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    warning: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1px ${colors.accent}`,
    },
    error: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  });
