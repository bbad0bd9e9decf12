import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  getVisibleData,
  Hero,
  IconText,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { useAccount } from '../../queries/accountQueries';
import { useUserProfile } from '../../queries/userQueries';
import { joinDetails } from '../../utils/text';
import { CertificationSection } from './components/CertificationSection';
import { ContactSection } from './components/ContactSection';
import { EvaluationSection } from './components/EvaluationSection';

function ProfileHero({ profile }) {
  const { t } = useTranslation('profile');
  const { displayName, homeBase, isWorker, yearsExperience } = profile;
  return (
    <Hero>
      <Row gap="lg">
        <Avatar user={profile} size={72} />
        <Column gap="none" fill>
          <Text role="heading" variant="heading" color="onHeader">
            {displayName || t('view.noName')}
          </Text>
          <Text variant="secondary" color="onHeaderSecondary">
            {joinDetails(
              homeBase?.label,
              isWorker && t('view.experience', { count: yearsExperience }),
            )}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}

function ProfileBody({ profile, isOwn, query }) {
  const { bio, languages, isWorker, certifications, evaluations } = profile;
  return (
    <ScrollBody hero={<ProfileHero profile={profile} />} query={query}>
      {bio ? <Text color="secondary">{bio}</Text> : null}
      {languages.length > 0 ? (
        <IconText icon="chatbubbles-outline">{languages.join(', ')}</IconText>
      ) : null}
      {isWorker || certifications.length > 0 ? (
        <CertificationSection certifications={certifications} isOwn={isOwn} />
      ) : null}
      {isWorker && evaluations ? (
        <EvaluationSection evaluations={evaluations} isOwn={isOwn} />
      ) : null}
      <ContactSection profile={profile} isOwn={isOwn} />
    </ScrollBody>
  );
}

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation('profile');
  const { userId } = route.params;
  const account = useAccount();
  const query = useUserProfile(userId);
  const isOwn = userId === account.id;
  const editAction = {
    icon: 'create-outline',
    label: t('edit.title'),
    onPress: () => navigation.navigate(SCREENS.PROFILE_EDIT),
  };

  return (
    <Screen
      title={t('view.title')}
      hasHero={Boolean(getVisibleData(query))}
      actions={[isOwn && editAction]}
      query={query}
    >
      <QueryView query={query}>
        {(profile) => (
          // The account holds a saved edit before the profile is fetched again.
          <ProfileBody
            profile={isOwn ? { ...profile, ...account } : profile}
            isOwn={isOwn}
            query={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
