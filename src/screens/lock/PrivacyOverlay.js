import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/artwork/AppMark';
import { ScreenBackground } from '../../components/common/ScreenBackground';

/** What the app switcher shows while the lock is on. */
export function PrivacyOverlay() {
  return (
    <ScreenBackground>
      <View style={styles.center}>
        <AppMark />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
