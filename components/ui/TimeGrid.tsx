import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { FieldFrame } from './FieldFrame';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface TimeGridProps {
  unit: 'hour' | 'minute';
  options: number[];
  value: number;
  onChange: (value: number) => void;
}

/** The hours or the minutes of `TimePicker`, six to a row. */
export function TimeGrid({ unit, options, value, onChange }: TimeGridProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const label = t(`common.timePicker.${unit}`);
  return (
    <FieldFrame label={label}>
      <Card style={styles.card}>
        <Row wrap role="radiogroup" justify="center">
          {options.map(option => (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${label}: ${option}`}
              aria-checked={option === value}
              onPress={() => onChange(option)}
              style={[styles.cell, option === value && styles.selected]}
            >
              <AppText
                variant="bodyStrong"
                align="center"
                color={option === value ? 'onPrimary' : 'text'}
              >
                {String(option).padStart(2, '0')}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Card>
    </FieldFrame>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
    cell: {
      width: '16.6%',
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderRadius: RADIUS.control,
    },
    selected: { backgroundColor: colors.primary },
  });
