import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Section, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { findCertification } from '../../../utils/catalog';
import { joinDetails } from '../../../utils/text';

/** `unmet` is the server's entry for a requirement that the viewer lacks; the row then adds it. */
function RequirementRow({ name, details, showsMatch, unmet }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { formatCertification, formatCertificationCode, formatDate } = useFormat();
  const [title, code] = [formatCertification(name), formatCertificationCode(name)];
  const rowProps = { title, subtitle: joinDetails(code !== title && code, details) };

  if (!showsMatch) return <ListRow {...rowProps} leading={<IconTile icon="ribbon-outline" />} />;
  if (!unmet) {
    return (
      <ListRow {...rowProps} leading={<IconTile icon="checkmark" tone="success" />}>
        <Text variant="secondary" color="success">
          {t('detail.held')}
        </Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon="alert" tone="warning" />}
      accessibilityHint={t('detail.addCertification', { name: code })}
      onPress={() =>
        navigation.navigate(SCREENS.CERTIFICATION_EDIT, { code: findCertification(name)?.code })
      }
    >
      <Text variant="secondary" color="warning">
        {unmet.expiresOn
          ? t('qualification.expires', { date: formatDate(unmet.expiresOn) })
          : t('qualification.missing')}
      </Text>
    </ListRow>
  );
}

/** The positions and required certifications; with `showsMatch`, beside what the viewer holds. */
export function Requirements({ opportunity, showsMatch }) {
  const { t } = useTranslation('opportunities');
  const { formatPay } = useFormat();
  const { positions, pay, requirementNames, qualification } = opportunity;

  function renderPosition(position) {
    const positionPay = position.pay ?? pay;
    const details = joinDetails(
      t('detail.neededCount', { count: position.count }),
      positionPay && formatPay(positionPay),
    );
    const unmet = qualification.missingPositions.find(({ name }) => name === position.code);
    return (
      <RequirementRow
        key={position.code}
        name={position.code}
        details={details}
        showsMatch={showsMatch}
        unmet={unmet}
      />
    );
  }

  function renderCertification(name) {
    const unmet = qualification.missingCerts.find((requirement) => requirement.name === name);
    return <RequirementRow key={name} name={name} showsMatch={showsMatch} unmet={unmet} />;
  }

  return (
    <>
      {positions.length > 0 ? (
        <Section icon="people-outline" title={t('detail.positions')}>
          <RowGroup>{positions.map(renderPosition)}</RowGroup>
          {showsMatch && positions.length > 1 ? (
            <Text variant="secondary">{t('detail.onePosition')}</Text>
          ) : null}
        </Section>
      ) : null}
      {requirementNames.length > 0 ? (
        <Section icon="ribbon-outline" title={t('detail.requirements')}>
          <RowGroup>{requirementNames.map(renderCertification)}</RowGroup>
        </Section>
      ) : null}
    </>
  );
}
