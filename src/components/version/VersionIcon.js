import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { VERSIONS } from '../../domain/enums';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../styles/spacing';
import { MOON_PATH } from '../artwork/paths';
import { Row } from '../common/Layout';

const RAY_PATHS = {
  full: 'M12 2v2M12 20v2M2 12h2M20 12h2M4.9 4.9l1.4 1.4M17.7 17.7l1.4 1.4M4.9 19.1l1.4-1.4M17.7 6.3l1.4-1.4',
  light: 'M3 19h18M12 4.5v2M4.2 7.7l1.4 1.4M19.8 7.7l-1.4 1.4',
};

export function VersionIcon({ version, size = 24, color }) {
  const palette = usePalette();
  const iconColor = color ?? palette[version].text;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill={iconColor}>
        {version === 'full' && <Circle cx={12} cy={12} r={4.8} />}
        {version === 'light' && <Path d="M6 15.5a6 6 0 0 1 12 0z" />}
        {version === 'skipped' ? (
          <Path d={MOON_PATH} />
        ) : (
          <Path d={RAY_PATHS[version]} stroke={iconColor} strokeWidth={2} strokeLinecap="round" />
        )}
      </Svg>
    </View>
  );
}

export function VersionCircle({ version, size = 44 }) {
  const { tint } = usePalette()[version];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <VersionIcon version={version} size={Math.max(16, size / 2)} />
    </View>
  );
}

/** Artwork for empty states. */
export function VersionCircleRow() {
  return (
    <Row>
      {VERSIONS.map((version) => (
        <VersionCircle key={version} version={version} size={56} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
