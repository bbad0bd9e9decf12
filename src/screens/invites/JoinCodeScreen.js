import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  getVisibleData,
  Hero,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../components';
import { SPACING } from '../../constants/tokens';
import { useLinks } from '../../hooks/useLinks';
import { useAccount } from '../../queries/accountQueries';
import { useJoinCode, useSetJoinCode } from '../../queries/rosterQueries';
import { confirmAction } from '../../store/overlayStore';
import { formatJoinCode } from './joinCodes';

const STEP_ICONS = {
  share: 'share-outline',
  request: 'hand-left-outline',
  approve: 'checkmark-done',
};

function CodeHero({ code, companyName }) {
  return (
    <Hero>
      <Column gap="xs" align="center" style={styles.hero}>
        <Text variant="label" color="onHeaderSecondary" align="center">
          {companyName}
        </Text>
        <Text
          selectable
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {formatJoinCode(code)}
        </Text>
      </Column>
    </Hero>
  );
}

export function JoinCodeScreen({ route }) {
  const { t } = useTranslation('invites');
  const { companyId } = route.params;
  const companyName = useAccount().companies.find(({ id }) => id === companyId)?.name;
  const { shareText } = useLinks();
  const query = useJoinCode(companyId);
  const change = useSetJoinCode(companyId, {
    successMessage: ({ code }) => t(code ? 'code.created' : 'code.switchedOff'),
  });
  const { code, link } = getVisibleData(query) ?? {};

  async function confirmChange(changeName) {
    const isConfirmed = await confirmAction({
      title: t(`code.${changeName}Title`),
      message: t('code.oldCodeStops'),
      confirmLabel: t(`code.${changeName}`),
      isDestructive: true,
    });
    if (isConfirmed) change.mutate(changeName === 'rotate');
  }

  const shareCode = () =>
    shareText(t('code.shareMessage', { companyName, code: formatJoinCode(code), link }));
  const createAction = {
    label: t('code.create'),
    isLoading: change.isPending,
    onPress: () => change.mutate(true),
  };

  return (
    <Screen
      title={t('code.title')}
      hasHero={Boolean(code)}
      query={query}
      footer={
        code ? <Button icon="share-outline" label={t('code.share')} onPress={shareCode} /> : null
      }
    >
      <QueryView query={query}>
        {() =>
          code ? (
            <ScrollBody query={query} hero={<CodeHero code={code} companyName={companyName} />}>
              <RowGroup>
                {Object.entries(STEP_ICONS).map(([step, icon]) => (
                  <ListRow
                    key={step}
                    leading={<IconTile icon={icon} />}
                    title={t(`code.steps.${step}`)}
                    subtitle={t(`code.steps.${step}Hint`)}
                  />
                ))}
              </RowGroup>
              <Button
                variant="secondary"
                icon="refresh"
                label={t('code.rotate')}
                isLoading={change.isPending && change.variables}
                onPress={() => confirmChange('rotate')}
              />
              <Button
                variant="destructiveLink"
                label={t('code.disable')}
                isLoading={change.isPending && !change.variables}
                onPress={() => confirmChange('disable')}
              />
            </ScrollBody>
          ) : (
            <ScrollBody query={query}>
              <EmptyState
                icon="keypad"
                title={t('code.offTitle')}
                message={t('code.offMessage')}
                actions={[createAction]}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.lg },
  code: { letterSpacing: 3 },
});
