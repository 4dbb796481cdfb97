import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import { CLOUD_PATH, MOON_PATH, PLANT_PATHS, STAR_PATH } from './paths';

const BACK_HILL_PATH = 'M0 184C70 168 130 186 200 164S310 128 360 146V200H0z';
const MIDDLE_HILL_PATH = 'M0 192C80 198 150 170 230 172S320 186 360 166V200H0z';
const FRONT_HILL_PATH = 'M90 200C190 198 260 176 360 184V200z';

function Sun({ centerY, radius }) {
  const { full } = usePalette();
  return (
    <G fill={full.fill}>
      <Circle cx={292} cy={centerY} r={radius + 28} opacity={0.1} />
      <Circle cx={292} cy={centerY} r={radius + 13} opacity={0.2} />
      <Circle cx={292} cy={centerY} r={radius} />
    </G>
  );
}

function Cloud({ transform }) {
  return <Path d={CLOUD_PATH} transform={transform} fill={usePalette().cloud} opacity={0.8} />;
}

function FullSky() {
  return (
    <>
      <Sun centerY={72} radius={28} />
      <Cloud transform="translate(304 88) scale(0.95)" />
    </>
  );
}

function LightSky() {
  return (
    <>
      <Sun centerY={140} radius={32} />
      <Cloud transform="translate(300 48) scale(0.9)" />
      <Cloud transform="translate(268 72) scale(0.55)" />
    </>
  );
}

function RestSky() {
  const { skipped } = usePalette();
  return (
    <G fill={skipped.fill}>
      <Circle cx={294} cy={74} r={46} opacity={0.14} />
      <Path d={MOON_PATH} transform="translate(256 33) scale(3.3)" />
      <Path d={STAR_PATH} transform="translate(318 52) scale(1.1)" />
      <Path d={STAR_PATH} transform="translate(340 100) scale(0.7)" />
      <Path d={STAR_PATH} transform="translate(258 26) scale(0.6)" />
    </G>
  );
}

const SKIES = { full: FullSky, light: LightSky, skipped: RestSky };

/** A landscape anchored to the bottom of its parent. */
export function VersionIllustration({ version }) {
  const colors = usePalette()[version];
  const Sky = SKIES[version];
  return (
    <View style={styles.illustration} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMaxYMax slice">
        <Sky />
        <Path d={BACK_HILL_PATH} fill={colors.tint} />
        <Path d={BACK_HILL_PATH} fill={colors.fill} opacity={0.3} />
        <Path d={MIDDLE_HILL_PATH} fill={colors.fill} opacity={0.45} />
        <G fill={colors.text} opacity={0.55}>
          {PLANT_PATHS.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
        <Path d={FRONT_HILL_PATH} fill={colors.fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', left: 0, right: 0, bottom: 0, aspectRatio: 360 / 200 },
});
