import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, MonthCalendar, Row, Text } from '../../../components';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../hooks/useTheme';
import { getToday } from '../../../utils/dates';
import { DAY_MARKINGS, getDayState } from '../dayMarkings';

const OWN_STATES = ['available', 'tentative', 'unavailable', 'assigned'];

function LegendItem({ state }) {
  const { t } = useTranslation('rosters');
  const { colors } = useTheme();
  const { fill, color, border = fill, isDashed, isStruck } = DAY_MARKINGS[state];
  const frameStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderStyle: isDashed ? 'dashed' : 'solid',
  };
  return (
    <View style={[styles.legendItem, frameStyle]}>
      <Text variant="badge" color={color} style={isStruck && styles.struck}>
        {t(`availability.${state}`)}
      </Text>
    </View>
  );
}

/** A month of an AvailabilityCalendar record. Without `onDayPress` it is read-only. */
export function AvailabilityCalendar({ calendar, onDayPress }) {
  const { t } = useTranslation('rosters');
  const [month, setMonth] = useState(getToday().slice(0, 7));
  const hasOtherEmployer = calendar.assignments.some(({ isElsewhere }) => isElsewhere);
  const legendStates = hasOtherEmployer ? Object.keys(DAY_MARKINGS) : OWN_STATES;

  function getMarking(date) {
    const state = getDayState(calendar, date);
    return state && { ...DAY_MARKINGS[state], label: t(`availability.${state}`) };
  }

  // Only months that the record covers completely are shown.
  function changeMonth(nextMonth) {
    if (`${nextMonth}-01` >= calendar.from && `${nextMonth}-31` <= calendar.to) setMonth(nextMonth);
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        onMonthChange={changeMonth}
        getMarking={getMarking}
        minimumDate={getToday()}
        onDayPress={onDayPress}
      />
      <Row gap="xs" wrap>
        {legendStates.map((state) => (
          <LegendItem key={state} state={state} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingTop: SPACING.xs },
  legendItem: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  struck: { textDecorationLine: 'line-through' },
});
