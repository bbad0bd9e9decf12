import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Column,
  FormField,
  FormSheet,
  Notice,
  SheetScrollView,
} from '../../../components';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { usePlatform } from '../../../hooks/usePlatform';
import { getFieldRules } from '../../../utils/fieldRules';
import { formatCoordinates, parseCoordinates } from '../coordinates';
import { calculateViewport } from '../geometry';
import { usePositionRequest } from '../hooks/usePositionRequest';

/** Returns the parsed point once it is unambiguous, otherwise null. */
function findPoint(text) {
  const { lat, lng, problem, isHemisphereUnclear } = parseCoordinates(text);
  return problem || isHemisphereUnclear ? null : { lat, lng };
}

function LocationForm({ form, onConfirm }) {
  const { t } = useTranslation('location');
  const { MapView } = usePlatform();
  const { control, handleSubmit, setValue, setFocus } = form;
  const text = useWatch({ control, name: 'coordinates' });
  const parsed = parseCoordinates(text);
  const point = findPoint(text);

  // The map follows the coordinates, except that it stays where it is after a tap on it.
  const [tap, setTap] = useState(null);
  const viewport = tap?.text === text ? tap.viewport : calculateViewport(point ? [point] : []);

  function setPoint(nextPoint) {
    setValue('coordinates', formatCoordinates(nextPoint), {
      shouldValidate: true,
      shouldDirty: true,
    });
  }

  function dropPin(tappedPoint) {
    setTap({ text: formatCoordinates(tappedPoint), viewport });
    setPoint(tappedPoint);
  }

  function validateCoordinates(value) {
    return findPoint(value)
      ? true
      : t(`problems.${parseCoordinates(value).problem ?? 'hemisphere'}`);
  }

  const { requestPosition, isPending } = usePositionRequest(setPoint);
  const confirmLocation = handleSubmit(({ coordinates, label }) =>
    onConfirm({ ...findPoint(coordinates), label: label.trim() }),
  );

  return (
    <Column fill style={styles.picker}>
      <SheetScrollView contentContainerStyle={styles.content}>
        {MapView ? (
          <View style={styles.map}>
            <MapView
              viewport={viewport}
              markers={point ? [{ ...point, id: 'pin' }] : []}
              onPressMap={dropPin}
            />
            {point ? null : (
              <View style={styles.mapHint}>
                <Badge icon="location" label={t('mapHint')} />
              </View>
            )}
          </View>
        ) : null}
        <Button
          variant="secondary"
          isCompact
          icon="locate-outline"
          label={t('useCurrent')}
          isLoading={isPending}
          onPress={requestPosition}
        />
        <FormField
          control={control}
          name="coordinates"
          rules={{ validate: validateCoordinates }}
          label={t('coordinates')}
          hint={t('coordinatesHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={100}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('label')}
        />
        {parsed.isHemisphereUnclear ? (
          <Notice
            tone="warning"
            icon="help-circle-outline"
            title={t('hemisphere.title')}
            message={t('hemisphere.message')}
            actions={[
              {
                label: t('hemisphere.west'),
                onPress: () => setPoint({ ...parsed, lng: -parsed.lng }),
              },
              { label: t('hemisphere.east'), onPress: () => setPoint(parsed) },
            ]}
          />
        ) : null}
        <FormField
          control={control}
          name="label"
          rules={getFieldRules('createOpportunity', 'location.label')}
          label={t('name')}
          placeholder={t('namePlaceholder')}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={confirmLocation}
        />
      </SheetScrollView>
      <Button label={t('actions.done')} onPress={confirmLocation} />
    </Column>
  );
}

/** A sheet that takes a map pin, the phone's position or typed coordinates, and a label. */
export function LocationPicker({ title, initialLocation, onConfirm, onClose }) {
  const form = useForm({
    defaultValues: {
      coordinates: initialLocation ? formatCoordinates(initialLocation) : '',
      label: initialLocation?.label ?? '',
    },
  });
  return (
    <FormSheet title={title} form={form} isTall isScrollable={false} onClose={onClose}>
      <LocationForm form={form} onConfirm={onConfirm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md },
  map: { flexGrow: 1, minHeight: 150, borderRadius: RADIUS.card, overflow: 'hidden' },
  mapHint: { alignSelf: 'center', margin: SPACING.md, pointerEvents: 'none' },
});
