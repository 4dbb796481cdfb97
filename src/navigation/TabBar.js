import { Platform, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createStylesHook } from '../hooks/usePalette';
import { radius, spacing } from '../styles/spacing';

const TAB_ICONS = { Home: 'home', Routines: 'leaf', Progress: 'stats-chart', Settings: 'settings' };

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={key}
            // iOS has no accessibility trait for the tab role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              tone={tone}
            />
            <AppText variant="captionStrong" tone={tone} isScaleLimited>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    // Overlaps the screen, so that content shows behind the rounded corners.
    marginTop: -radius.card,
    marginHorizontal: -palette.outlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: palette.outlineWidth,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.raisedShadow,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm + 2, paddingBottom: 6 },
}));
