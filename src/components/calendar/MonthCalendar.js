import { addMonths, endOfMonth, endOfWeek, parseISO, startOfWeek } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { getToday, listDates, toDateString } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAYS_PER_WEEK = 7;

function listWeeks(month) {
  const firstDay = parseISO(month);
  const dates = listDates(
    toDateString(startOfWeek(firstDay)),
    toDateString(endOfWeek(endOfMonth(firstDay))),
  );
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

function Day({ date, marking = {}, isDisabled, onPress }) {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const {
    label,
    fill,
    color = isDisabled ? 'muted' : 'text',
    border,
    isDashed,
    isStruck,
  } = marking;
  const frameStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent',
    borderStyle: isDashed ? 'dashed' : 'solid',
  };

  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { disabled: isDisabled, onPress: () => onPress(date) }
    : { accessible: true, role: 'img' };

  return (
    <Container
      aria-label={label ? `${formatDate(date)}, ${label}` : formatDate(date)}
      {...containerProps}
      style={[styles.day, frameStyle]}
    >
      <Text
        variant={isDisabled ? 'secondary' : 'label'}
        color={color}
        maxFontSizeMultiplier={1.4}
        style={isStruck && styles.struck}
      >
        {parseISO(date).getDate()}
      </Text>
      {date === getToday() ? (
        <View style={[styles.todayDot, { backgroundColor: colors[color] }]} />
      ) : null}
    </Container>
  );
}

/**
 * A month grid, read-only without `onDayPress`.
 * `month` is 'YYYY-MM'. `getMarking(date)` returns nothing, or
 * `{ label, fill, color, border, isDashed, isStruck }` with keys of the theme's colors.
 */
export function MonthCalendar({ month, onMonthChange, getMarking, minimumDate, onDayPress }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayInitial } = useFormat();
  const weeks = listWeeks(month);
  const shiftMonth = (monthCount) =>
    onMonthChange(toDateString(addMonths(parseISO(month), monthCount)).slice(0, 7));

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          color="secondary"
          onPress={() => shiftMonth(-1)}
        />
        <Text role="heading" variant="bodyStrong">
          {capitalizeText(formatDate(month, 'month'))}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          color="secondary"
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row gap="xs" aria-hidden>
        {weeks[0].map((date) => (
          <Text key={date} variant="badge" color="muted" align="center" style={styles.cell}>
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="xs">
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {date.startsWith(month) ? (
                <Day
                  date={date}
                  marking={getMarking(date)}
                  isDisabled={date < minimumDate}
                  onPress={onDayPress}
                />
              ) : null}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  day: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  struck: { textDecorationLine: 'line-through' },
  todayDot: { position: 'absolute', bottom: SPACING.xs, width: 4, height: 4, borderRadius: 2 },
});
