import { AppMark } from '../../components/artwork/AppMark';
import { AppText } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { NON_MEDICAL_NOTICE } from '../../copy/labels';
import { useServices } from '../../hooks/useAppStore';

export function AboutScreen({ navigation }) {
  const { appVersion } = useServices().deviceInfo;
  return (
    <Screen header={<ScreenHeader title="About" onClose={navigation.goBack} />}>
      <EmptyState
        artwork={<AppMark />}
        title="Enoughly"
        message={`Care that fits the day you have\nVersion ${appVersion}`}
      />
      <SectionTitle>Your privacy</SectionTitle>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title="It stays on this phone"
          subtitle="Your check-ins, notes and photos are left out of the phone’s own cloud backup too."
        />
        <ListRow
          icon="eye-off-outline"
          title="We never see it"
          subtitle="There is no account, server or analytics. Nothing is sold or used for advertising."
        />
        <ListRow
          icon="cloud-outline"
          title="Backups are your choice"
          subtitle="A copy goes to your own Google Drive only when you ask. Enoughly can’t see your other files."
        />
      </ListCard>
      <Card title="Not medical advice">
        <AppText variant="small" tone="textMuted">
          {NON_MEDICAL_NOTICE} In an emergency, call your local emergency number.
        </AppText>
      </Card>
    </Screen>
  );
}
