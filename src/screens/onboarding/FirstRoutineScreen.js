import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { OnboardingHeading } from '../../components/onboarding/IntroSlide';
import { VersionGuide } from '../../components/version/VersionGuide';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenNewRoutine } from '../../hooks/useOpenNewRoutine';

export function FirstRoutineScreen({ navigation }) {
  const { updateSettings } = useActions();
  const { showSaveError } = useFeedback();
  const openNewRoutine = useOpenNewRoutine();
  const hasRoutine = useAppStore((state) => state.routines.length > 0);
  const isFocused = useIsFocused();

  const finishOnboarding = useCallback(() => {
    updateSettings({ onboarded: true }).catch(showSaveError);
  }, [updateSettings, showSaveError]);

  // Runs when the editor closes after saving the first routine.
  useEffect(() => {
    if (isFocused && hasRoutine) finishOnboarding();
  }, [isFocused, hasRoutine, finishOnboarding]);

  const footer = (
    <>
      <Button label="Create my first routine" icon="add" onPress={openNewRoutine} />
      <Button label="Maybe later" variant="secondary" onPress={finishOnboarding} />
    </>
  );

  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />} footer={footer}>
      <Column gap="xxl">
        <OnboardingHeading
          title={'Start with\nsomething small'}
          message="A glass of water is a whole routine. Each day, your check-in suggests one of its three sizes."
        />
        <VersionGuide />
      </Column>
    </Screen>
  );
}
