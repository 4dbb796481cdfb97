import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { OnboardingHeading } from '../../components/onboarding/IntroSlide';
import { ThemePicker } from '../../components/settings/ThemePicker';

export function ThemeChoiceScreen({ navigation }) {
  return (
    <Screen
      header={<ScreenHeader onClose={navigation.goBack} />}
      footer={<Button label="Next" onPress={() => navigation.navigate('FirstRoutine')} />}
    >
      <Column gap="xxl">
        <OnboardingHeading
          title="Choose a theme"
          message="You can change it any time in Settings."
        />
        <Card>
          <ThemePicker isLarge />
        </Card>
      </Column>
    </Screen>
  );
}
